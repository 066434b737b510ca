import { formatDate } from '@fach/domain/dates/date-formats';
import { getToday } from '@fach/domain/dates/dates';
import { isExpiringSoon } from '@fach/domain/offers/offer-expiry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Badge } from '../../ui/badge.tsx';
import { useNow } from '../../ui/use-now.ts';
import type { PartialOffer } from './offer-queries.ts';

/** The status as the offer's own company sees it. */
export function OfferStatusBadge({ offer }: { offer: PartialOffer }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const locale = useLocale();
  if (offer.removedAt) {
    return <Badge tone="danger" label={t('offers.statuses.removed')} />;
  }
  if (offer.status === 'closed' || !offer.expiresAt) {
    return <Badge label={t(`offers.statuses.${offer.status}`)} />;
  }
  const date = formatDate(getToday(new Date(offer.expiresAt)), locale);
  return <Badge tone={isExpiringSoon(offer, now) ? 'warning' : 'success'} label={t('offers.openUntil', { date })} />;
}
