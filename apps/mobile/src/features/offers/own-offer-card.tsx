import type { OwnOfferSummary } from '@fach/domain/offers/offer-schemas';
import { getTradeLabel } from '@fach/domain/trades/trades';
import { useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { OfferLocationRow } from './offer-location-row.tsx';

export function OwnOfferCard({ offer }: { offer: OwnOfferSummary }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const router = useRouter();
  return (
    <Card onPress={() => router.navigate(`/offers/${offer.id}/manage`)}>
      <Column gap={4}>
        <Text variant="heading">{offer.title}</Text>
        <OfferLocationRow offer={offer} />
      </Column>
      <Row isWrapping>
        <Badge
          icon={Users}
          tone={offer.applicantCount > 0 ? 'info' : 'neutral'}
          label={t('offers.applicantCount', { count: offer.applicantCount })}
        />
        <Badge label={getTradeLabel(offer.trade, locale)} />
      </Row>
    </Card>
  );
}
