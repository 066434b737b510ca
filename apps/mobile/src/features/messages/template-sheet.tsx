import type { OfferReference } from '@fach/domain/applications/application-schemas';
import {
  canSendTemplate,
  type FormTemplateCode,
  type TemplateContent,
  type TemplateOption,
} from '@fach/domain/messages/message-templates';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { formatMessage } from './format-message.ts';
import { TemplateForm } from './template-form.tsx';
import { TEMPLATE_TOPICS, TOPIC_ICONS } from './template-topics.ts';

/** The templates that start an exchange. The others are offered as replies. */
const OPENING_OPTIONS: TemplateOption[] = [
  { template: 'propose_call', parameters: null },
  { template: 'propose_start_date', parameters: null },
  { template: 'request_document', parameters: null },
  { template: 'reply_pay', parameters: null },
  { template: 'ask_start_date', parameters: {} },
  { template: 'ask_expected_pay', parameters: {} },
  { template: 'ask_pay', parameters: {} },
  { template: 'ask_accommodation', parameters: {} },
  { template: 'ask_room_occupancy', parameters: {} },
  { template: 'ask_transport', parameters: {} },
  { template: 'ask_tools', parameters: {} },
];

interface TemplateSheetProps {
  /** Opens this template's form in place of the list. */
  initialTemplate?: FormTemplateCode;
  offer: OfferReference;
  onSend: (content: TemplateContent) => void;
  onClose: () => void;
}

export function TemplateSheet({ initialTemplate, offer, onSend, onClose }: TemplateSheetProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const role = useSession()?.user.role ?? null;
  const [formTemplate, setFormTemplate] = useState(initialTemplate);

  function sendTemplate(content: TemplateContent): void {
    onClose();
    onSend(content);
  }

  function renderOption(option: TemplateOption): ReactNode {
    const icon = TOPIC_ICONS[TEMPLATE_TOPICS[option.template]];
    return option.parameters === null ? (
      <ListRow
        key={option.template}
        icon={icon}
        title={t(`messages.forms.${option.template}`)}
        onPress={() => setFormTemplate(option.template)}
      />
    ) : (
      <ListRow
        key={option.template}
        icon={icon}
        title={formatMessage(option, t, locale)}
        trailing={<Icon source={SendHorizontal} color="textMuted" size={20} />}
        requiresConnection
        onPress={() => sendTemplate(option)}
      />
    );
  }

  return (
    <Sheet title={formTemplate ? t(`messages.forms.${formTemplate}`) : t('messages.readyMessages')} onClose={onClose}>
      {formTemplate ? (
        <TemplateForm template={formTemplate} offer={offer} onSend={sendTemplate} />
      ) : (
        <ScrollContent>
          <Text color="textMuted">{t('messages.readyMessagesHint')}</Text>
          <ListCard>
            {OPENING_OPTIONS.filter(({ template }) => canSendTemplate(template, role)).map(renderOption)}
          </ListCard>
        </ScrollContent>
      )}
    </Sheet>
  );
}
