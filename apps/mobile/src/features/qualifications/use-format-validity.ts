import { formatDate } from '@fach/domain/dates/date-formats';
import { getToday } from '@fach/domain/dates/dates';
import { isExpired } from '@fach/domain/qualifications/requirement-match';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { useNow } from '../../ui/use-now.ts';

/** Returns a function that formats an expiry date as "Valid until …" or "Expired on …". */
export function useFormatValidity(): (validUntil: string | null) => string {
  const { t } = useTranslation();
  const now = useNow();
  const locale = useLocale();

  return (validUntil) => {
    if (validUntil === null) return t('qualifications.noExpiry');
    const date = formatDate(validUntil, locale);
    return isExpired({ validUntil }, getToday(now))
      ? t('qualifications.expiredOn', { date })
      : t('qualifications.validUntil', { date });
  };
}
