import { isExpiringSoon } from '@fach/domain/offers/offer-expiry';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useNow } from '../../ui/use-now.ts';
import { CloseOfferSheet } from './close-offer-sheet.tsx';
import { ExtendOfferButton } from './extend-offer-button.tsx';
import { type PartialOffer, useOfferActionMutation } from './offer-queries.ts';
import { OfferStatusBadge } from './offer-status-badge.tsx';

export function OfferManagementCard({ offer }: { offer: PartialOffer }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const router = useRouter();
  const showError = useShowError();
  const offerAction = useOfferActionMutation(offer.id);
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);

  if (offer.removedAt) {
    return <Notice tone="danger" message={t('offers.removedNotice')} />;
  }
  return (
    <Card>
      <Row>
        <OfferStatusBadge offer={offer} />
      </Row>
      {isExpiringSoon(offer, now) && <ExtendOfferButton offerId={offer.id} />}
      <Row isWrapping style={{ rowGap: 0, marginVertical: -4 }}>
        <Chip label={t('applications.viewOffer')} onPress={() => router.navigate(`/offers/${offer.id}`)} />
        <Chip label={t('common.edit')} requiresConnection onPress={() => router.navigate(`/offers/${offer.id}/edit`)} />
        <Chip
          label={t('offers.duplicate')}
          requiresConnection
          onPress={() => router.navigate(`/offers/${offer.id}/duplicate`)}
        />
        {offer.status === 'open' ? (
          <Chip label={t('offers.close')} requiresConnection onPress={() => setIsCloseSheetOpen(true)} />
        ) : (
          <Chip
            label={t('offers.reopen')}
            requiresConnection
            disabled={offerAction.isPending}
            onPress={() => offerAction.mutate('reopen', { onError: showError })}
          />
        )}
      </Row>
      {isCloseSheetOpen && <CloseOfferSheet offerId={offer.id} onDismiss={() => setIsCloseSheetOpen(false)} />}
    </Card>
  );
}
