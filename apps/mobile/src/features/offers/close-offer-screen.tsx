import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useCloseOfferMutation } from './offer-queries.ts';

export function CloseOfferScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const showError = useShowError();
  const closeOffer = useCloseOfferMutation(useIdParameter());
  const [rejectWaiting, setRejectWaiting] = useState(false);
  return (
    <Screen
      title={t('offers.closing.title')}
      footer={
        <Button
          variant={rejectWaiting ? 'danger' : 'accent'}
          label={t(rejectWaiting ? 'offers.closing.confirmAndReject' : 'offers.closing.confirm')}
          requiresConnection
          isLoading={closeOffer.isPending}
          onPress={() => closeOffer.mutate({ rejectWaiting }, { onSuccess: () => router.back(), onError: showError })}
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
    </Screen>
  );
}
