import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { OfferLocationRow } from './offer-location-row.tsx';
import { useOfferActionMutation } from './offer-queries.ts';

export function OfferManagementCard({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const requestConfirmation = useConfirmation();
  const showError = useShowError();
  const offerAction = useOfferActionMutation(offer.id);
  const isOpen = offer.status === 'open';

  async function closeOffer(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('offers.closeTitle'),
        message: t('offers.closeMessage'),
        confirmLabel: t('offers.close'),
      })
    ) {
      offerAction.mutate('close', { onError: showError });
    }
  }

  function reopenOffer(): void {
    offerAction.mutate('reopen', { onError: showError });
  }

  return (
    <Card>
      <Row>
        <Badge tone={isOpen ? 'success' : 'neutral'} label={t(`offers.statuses.${offer.status}`)} />
        <Column isFlexible>
          <OfferLocationRow offer={offer} />
        </Column>
      </Row>
      <Row isWrapping>
        <Button
          isFlexible
          label={t('common.edit')}
          requiresConnection
          onPress={() => router.navigate(`/offers/${offer.id}/edit`)}
        />
        <Button
          isFlexible
          label={t(isOpen ? 'offers.close' : 'offers.reopen')}
          requiresConnection
          isLoading={offerAction.isPending}
          onPress={isOpen ? closeOffer : reopenOffer}
        />
      </Row>
    </Card>
  );
}
