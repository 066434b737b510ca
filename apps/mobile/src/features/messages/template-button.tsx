import type { OfferReference } from '@fach/domain/applications/application-schemas';
import type { TemplateContent } from '@fach/domain/messages/message-templates';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { TemplateSheet } from './template-sheet.tsx';

interface TemplateButtonProps {
  offer: OfferReference;
  onSend: (content: TemplateContent) => void;
}

export function TemplateButton({ offer, onSend }: TemplateButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        isOutlined
        icon={MessageSquarePlus}
        label={t('messages.readyMessages')}
        requiresConnection
        onPress={openSheet}
      />
      {isOpen && <TemplateSheet offer={offer} onSend={onSend} onClose={() => setIsOpen(false)} />}
    </>
  );
}
