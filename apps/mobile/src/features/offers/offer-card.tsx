import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import { getWorkConditionLabel } from '@fach/domain/offers/work-condition-formats';
import { getTradeLabel } from '@fach/domain/trades/trades';
import { useRouter } from 'expo-router';
import Bed from 'lucide-react-native/icons/bed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { CompanyHeader } from '../companies/company-header.tsx';
import { MatchBadge } from '../qualifications/match-badge.tsx';
import { SaveOfferButton } from '../saved-offers/save-offer-button.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { OfferLocationRow } from './offer-location-row.tsx';
import { PayLine } from './pay-line.tsx';

function OpenOfferFacts({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const hasAccommodation = offer.accommodation === 'free' || offer.accommodation === 'paid';
  return (
    <Column gap={8}>
      {offer.pay && <PayLine pay={offer.pay} variant="heading" />}
      {!offer.pay && offer.payText && <Text variant="bodyStrong">{offer.payText}</Text>}
      <OfferLocationRow offer={offer} />
      <Row isWrapping>
        <Badge label={getTradeLabel(offer.trade, locale)} />
        {offer.type === 'contract' && <Badge tone="info" label={t('offers.types.contract')} />}
        <MatchBadge match={offer.requirementMatch} />
        {hasAccommodation && <Badge icon={Bed} label={getWorkConditionLabel('accommodation', locale)} />}
      </Row>
    </Column>
  );
}

function ClosedOfferFacts({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <OfferLocationRow offer={offer} />
      <Row>
        <Badge label={t('offers.statuses.closed')} />
      </Row>
    </Column>
  );
}

export function OfferCard({ offer }: { offer: OfferSummary }): ReactNode {
  const router = useRouter();
  const canSave = useSession()?.user.role !== 'company';
  const isClosed = offer.status === 'closed';

  function openOffer(): void {
    // The distance belongs to the list's search, so the detail cannot request it from the server.
    const queryString = offer.distanceKm === null ? '' : `?distanceKm=${offer.distanceKm}`;
    router.navigate(`/offers/${offer.id}${queryString}`);
  }

  return (
    <Card onPress={openOffer} cornerAction={canSave && <SaveOfferButton offer={offer} />}>
      <CompanyHeader company={offer.company} offerTitle={offer.title} isMuted={isClosed} hasCornerAction={canSave} />
      {isClosed ? <ClosedOfferFacts offer={offer} /> : <OpenOfferFacts offer={offer} />}
    </Card>
  );
}
