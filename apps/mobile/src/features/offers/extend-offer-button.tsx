import { OFFER_LIFETIME_DAYS } from '@fach/domain/offers/offer-expiry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useOfferActionMutation } from './offer-queries.ts';

export function ExtendOfferButton({ offerId }: { offerId: string }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const offerAction = useOfferActionMutation(offerId);

  function extendOffer(): void {
    offerAction.mutate('extend', {
      onSuccess: () => showToast('success', t('offers.extendedToast', { dayCount: OFFER_LIFETIME_DAYS })),
      onError: showError,
    });
  }

  return (
    <Button
      variant="primary"
      label={t('offers.extend')}
      requiresConnection
      isLoading={offerAction.isPending}
      onPress={extendOffer}
    />
  );
}
