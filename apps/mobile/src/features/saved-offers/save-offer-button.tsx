import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button.tsx';
import { useRequireTradesperson } from '../sign-in/use-require-tradesperson.ts';
import { useSaveOfferMutation } from './saved-offer-queries.ts';

export function SaveOfferButton({ offer, isOutlined }: { offer: OfferSummary; isOutlined?: boolean }): ReactNode {
  const { t } = useTranslation();
  const requireTradesperson = useRequireTradesperson();
  const { mutate: setIsSaved } = useSaveOfferMutation(offer.id);

  function toggleSaved(): void {
    if (requireTradesperson({ offerId: offer.id, type: 'save' })) {
      setIsSaved(!offer.isSaved);
    }
  }

  return (
    <IconButton
      icon={Bookmark}
      label={t('savedOffers.save')}
      color={offer.isSaved ? 'primary' : 'textMuted'}
      isSelected={offer.isSaved}
      isOutlined={isOutlined}
      requiresConnection
      onPress={toggleSaved}
    />
  );
}
