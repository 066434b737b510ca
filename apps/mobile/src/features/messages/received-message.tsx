import type { OfferReference } from '@fach/domain/applications/application-schemas';
import { formatTimestamp } from '@fach/domain/dates/date-formats';
import type { Message } from '@fach/domain/messages/message-schemas';
import type { FormTemplateCode, TemplateContent, TemplateOption } from '@fach/domain/messages/message-templates';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useOpenReportForm } from '../reports/use-open-report-form.ts';
import { getReplyLabel } from './format-message.ts';
import { MessageBubble } from './message-bubble.tsx';
import { TemplateSheet } from './template-sheet.tsx';

interface ReceivedMessageProps {
  message: Message;
  offer: OfferReference;
  replyOptions: TemplateOption[];
  onReply: (content: TemplateContent) => void;
}

function isConfirmation({ template }: TemplateOption): boolean {
  return template === 'confirm_call' || template === 'confirm_start_date';
}

export function ReceivedMessage({ message, offer, replyOptions, onReply }: ReceivedMessageProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const openReportForm = useOpenReportForm();
  const [formTemplate, setFormTemplate] = useState<FormTemplateCode>();

  return (
    <Row gap={0} align="flex-end">
      <MessageBubble content={message}>
        <Text variant="caption" color="textMuted">
          {formatTimestamp(message.createdAt, locale)}
        </Text>
        {replyOptions.length > 0 && (
          <Row isWrapping style={{ paddingVertical: 4 }}>
            {replyOptions.map((option, index) => (
              <Button
                key={index}
                isFlexible
                variant={isConfirmation(option) ? 'primary' : 'outline'}
                label={getReplyLabel(option, message.template, t)}
                requiresConnection
                onPress={() => (option.parameters === null ? setFormTemplate(option.template) : onReply(option))}
              />
            ))}
          </Row>
        )}
      </MessageBubble>
      {/* A template contains no words of the sender, so only free text can be reported. */}
      {!message.template && (
        <IconButton
          icon={Flag}
          color="inputBorder"
          label={t('reports.titles.message')}
          onPress={() => openReportForm({ targetType: 'message', targetId: message.id })}
        />
      )}
      {formTemplate && (
        <TemplateSheet
          initialTemplate={formTemplate}
          offer={offer}
          onSend={onReply}
          onClose={() => setFormTemplate(undefined)}
        />
      )}
    </Row>
  );
}
