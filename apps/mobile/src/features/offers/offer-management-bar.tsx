import { isExpiringSoon } from '@fach/domain/offers/offer-expiry';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useNow } from '../../ui/use-now.ts';
import { ExtendOfferButton } from './extend-offer-button.tsx';
import type { PartialOffer } from './offer-queries.ts';
import { OfferStatusBadge } from './offer-status-badge.tsx';
import { OwnOfferMenu } from './own-offer-menu.tsx';
import { ReopenOfferButton } from './reopen-offer-button.tsx';

export function OfferManagementBar({ offer }: { offer: PartialOffer }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const router = useRouter();

  if (offer.removedAt) {
    return <Notice tone="danger" message={t('offers.removedNotice')} />;
  }
  return (
    <Column gap={12}>
      {/* The negative margins offset the padding inside the icons' touch targets. */}
      <Row gap={0} style={{ marginVertical: -8, marginRight: -12 }}>
        <Row isFlexible>
          <OfferStatusBadge offer={offer} />
        </Row>
        <IconButton
          icon={Pencil}
          label={t('offers.edit')}
          requiresConnection
          onPress={() => router.navigate(`/offers/${offer.id}/edit`)}
        />
        <OwnOfferMenu offer={offer} />
      </Row>
      {isExpiringSoon(offer, now) && <ExtendOfferButton offerId={offer.id} />}
      {offer.status === 'closed' && <ReopenOfferButton offerId={offer.id} />}
    </Column>
  );
}
