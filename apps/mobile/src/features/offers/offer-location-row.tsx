import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatAge } from '../../i18n/use-format-age.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

export function OfferLocationRow({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const formatAge = useFormatAge();
  const { distanceKm } = offer;
  return (
    <Row>
      <Row gap={4} isFlexible>
        <Icon source={MapPin} color="textMuted" size={16} />
        <Text variant="detail" color="textMuted">
          {offer.city}
          {distanceKm !== null && ` · ${t('offers.distance', { distanceKm })}`}
        </Text>
      </Row>
      <Text variant="detail" color="textMuted">
        {formatAge(offer.publishedAt)}
      </Text>
    </Row>
  );
}
