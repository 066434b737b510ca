import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useCloseOfferMutation } from './offer-queries.ts';

export function CloseOfferSheet({ offerId, onDismiss }: { offerId: string; onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const closeOffer = useCloseOfferMutation(offerId);
  const [rejectWaiting, setRejectWaiting] = useState(false);
  return (
    <Sheet
      title={t('offers.closing.title')}
      onClose={onDismiss}
      footer={
        <Button
          variant={rejectWaiting ? 'danger' : 'accent'}
          label={t(rejectWaiting ? 'offers.closing.confirmAndReject' : 'offers.closing.confirm')}
          requiresConnection
          isLoading={closeOffer.isPending}
          onPress={() => closeOffer.mutate({ rejectWaiting }, { onSuccess: onDismiss, onError: showError })}
        />
      }
    >
      <ScrollContent>
        <Text>{t('offers.closing.message')}</Text>
        <ListCard>
          <SwitchRow
            label={t('offers.closing.rejectWaiting')}
            description={t(rejectWaiting ? 'offers.closing.rejectEffect' : 'offers.closing.keepEffect')}
            value={rejectWaiting}
            onChange={setRejectWaiting}
          />
        </ListCard>
      </ScrollContent>
    </Sheet>
  );
}
