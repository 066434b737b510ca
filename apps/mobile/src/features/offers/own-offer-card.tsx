import { isExpiringSoon } from '@fach/domain/offers/offer-expiry';
import type { OwnOfferSummary } from '@fach/domain/offers/offer-schemas';
import { useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useNow } from '../../ui/use-now.ts';
import { ExtendOfferButton } from './extend-offer-button.tsx';
import { OfferLocationRow } from './offer-location-row.tsx';
import { OfferStatusBadge } from './offer-status-badge.tsx';

export function OwnOfferCard({ offer }: { offer: OwnOfferSummary }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const router = useRouter();
  return (
    <Card
      onPress={() => router.navigate(`/offers/${offer.id}/manage`)}
      footer={isExpiringSoon(offer, now) && <ExtendOfferButton key={offer.id} offerId={offer.id} />}
    >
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
        <OfferStatusBadge offer={offer} />
      </Row>
    </Card>
  );
}
