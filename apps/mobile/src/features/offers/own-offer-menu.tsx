import { type Href, useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../ui/action-menu.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import type { PartialOffer } from './offer-queries.ts';

export function OwnOfferMenu({ offer }: { offer: PartialOffer }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(href: Href): void {
    setIsOpen(false);
    router.navigate(href);
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionMenu onClose={() => setIsOpen(false)}>
          <ListRow icon={Eye} title={t('offers.view')} onPress={() => openScreen(`/offers/${offer.id}`)} />
          <ListRow
            icon={Copy}
            title={t('offers.duplicate')}
            requiresConnection
            onPress={() => openScreen(`/offers/${offer.id}/duplicate`)}
          />
          {offer.status === 'open' && (
            <ListRow
              icon={Archive}
              title={t('offers.close')}
              requiresConnection
              onPress={() => openScreen(`/offers/${offer.id}/close`)}
            />
          )}
        </ActionMenu>
      )}
    </>
  );
}
