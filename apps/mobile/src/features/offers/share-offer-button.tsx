import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { IconButton } from '../../ui/icon-button.tsx';

/** The link opens the app if it is installed, and otherwise the offer's public page. */
export function ShareOfferButton({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const { apiUrl, shareText } = useDependencies();
  const showError = useShowError();
  const text = `${offer.title}, ${offer.city}\n${apiUrl}/jobs/${offer.id}`;
  return <IconButton icon={Share2} label={t('offers.share')} onPress={() => shareText(text).catch(showError)} />;
}
