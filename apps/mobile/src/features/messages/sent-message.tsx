import { formatTimestamp } from '@fach/domain/dates/date-formats';
import type { Locale } from '@fach/domain/locales/locales';
import type { Message } from '@fach/domain/messages/message-schemas';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { MessageBubble } from './message-bubble.tsx';

export function SentMessage({ message, recipientLocale }: { message: Message; recipientLocale: Locale }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <MessageBubble isOwn content={message}>
      {message.template && recipientLocale !== locale && (
        <Row gap={4}>
          <Icon source={Languages} color="onPrimary" size={14} />
          <Text variant="caption" color="onPrimary">
            {t(`messages.shownIn.${recipientLocale}`)}
          </Text>
        </Row>
      )}
      <Text variant="caption" color="onPrimary">
        {formatTimestamp(message.createdAt, locale)}
      </Text>
    </MessageBubble>
  );
}
