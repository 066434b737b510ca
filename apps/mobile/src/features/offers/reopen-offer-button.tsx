import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';
import { useOfferActionMutation } from './offer-queries.ts';

export function ReopenOfferButton({ offerId }: { offerId: string }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const offerAction = useOfferActionMutation(offerId);
  return (
    <Button
      variant="primary"
      label={t('offers.reopen')}
      requiresConnection
      isLoading={offerAction.isPending}
      onPress={() => offerAction.mutate('reopen', { onError: showError })}
    />
  );
}
