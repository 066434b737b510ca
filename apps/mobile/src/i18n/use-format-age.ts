import { formatDate } from '@fach/domain/dates/date-formats';
import { countDaysBetween, getToday } from '@fach/domain/dates/dates';
import { useTranslation } from 'react-i18next';
import { useNow } from '../ui/use-now.ts';
import { useLocale } from './use-locale.ts';

const MAX_RELATIVE_DAY_COUNT = 30;

/** Returns a function that formats a past timestamp as "today", "3 days ago" or a date. */
export function useFormatAge(): (timestamp: string) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = getToday(useNow());

  return (timestamp) => {
    const date = getToday(new Date(timestamp));
    const dayCount = countDaysBetween(date, today);
    if (dayCount <= 0) return t('common.today');
    if (dayCount === 1) return t('common.yesterday');
    return dayCount <= MAX_RELATIVE_DAY_COUNT ? t('common.daysAgo', { count: dayCount }) : formatDate(date, locale);
  };
}
