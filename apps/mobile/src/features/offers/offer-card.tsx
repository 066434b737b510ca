import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import { getTradeLabel } from '@fach/domain/trades/trades';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { CompanyHeader } from '../companies/company-header.tsx';
import { OfferLocationRow } from './offer-location-row.tsx';

export function OfferCard({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const router = useRouter();
  return (
    <Card onPress={() => router.navigate(`/offers/${offer.id}`)}>
      <CompanyHeader company={offer.company} offerTitle={offer.title} />
      <Column gap={8}>
        {offer.payText && <Text variant="heading">{offer.payText}</Text>}
        <OfferLocationRow offer={offer} />
        <Row isWrapping>
          <Badge label={getTradeLabel(offer.trade, locale)} />
          {offer.type === 'contract' && <Badge tone="info" label={t('offers.types.contract')} />}
        </Row>
      </Column>
    </Card>
  );
}
