import type { ResponseStatistics } from '@fach/domain/applications/response-statistics';
import { formatLocation } from '@fach/domain/regions/regions';
import { getTradeLabel } from '@fach/domain/trades/trades';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { CompanyLinkCard } from '../companies/company-link-card.tsx';
import { RequirementListSection } from '../qualifications/requirement-list-section.tsx';
import { RequirementsSection } from '../qualifications/requirements-section.tsx';
import type { PartialOffer } from './offer-queries.ts';
import { OfferTermsCard } from './offer-terms-card.tsx';

interface OfferOverviewProps {
  offer: PartialOffer;
  responseStatistics: ResponseStatistics | null;
  distanceKm?: number;
}

/** The top of the offer detail. It renders from a list's summary, and adds the other facts once they have loaded. */
export function OfferOverview({ offer, responseStatistics, distanceKm }: OfferOverviewProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { requirementMatch, requiredQualifications = [], requiredLanguages = [] } = offer;
  return (
    <>
      <Column gap={4}>
        <Text role="heading" variant="title" selectable>
          {offer.title}
        </Text>
        <Text variant="detail" color="textMuted">
          {getTradeLabel(offer.trade, locale)} · {formatLocation(offer, locale)}
          {distanceKm !== undefined && ` · ${t('offers.distance', { distanceKm })}`}
        </Text>
      </Column>
      {offer.status === 'closed' && <Notice tone="warning" message={t('offers.closedNotice')} />}
      <OfferTermsCard offer={offer} />
      {requirementMatch ? (
        <RequirementsSection match={requirementMatch} />
      ) : (
        <RequirementListSection offer={{ requiredQualifications, requiredLanguages }} />
      )}
      <CompanyLinkCard company={offer.company} statistics={responseStatistics} />
    </>
  );
}
