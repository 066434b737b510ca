import type { MessageContent } from '@fach/domain/messages/message-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-locale.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { CARD_RADIUS, useColors } from '../../ui/theme.ts';
import { formatMessage } from './format-message.ts';
import { TEMPLATE_TOPICS, TOPIC_ICONS } from './template-topics.ts';

interface MessageBubbleProps {
  content: MessageContent;
  isOwn?: boolean;
  /** Follows the text. */
  children?: ReactNode;
}

export function MessageBubble({ content, isOwn, children }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const colors = useColors();
  const topic = !isOwn && content.template && TEMPLATE_TOPICS[content.template];
  const senderStyle = isOwn
    ? [styles.own, { backgroundColor: colors.primary }]
    : [styles.received, { backgroundColor: colors.surface, borderColor: colors.border }];

  return (
    <Column gap={4} style={[styles.bubble, senderStyle, topic && styles.withTopic]}>
      {topic && (
        <Row>
          <Icon source={TOPIC_ICONS[topic]} size={18} />
          <Text variant="bodyStrong">{t(`messages.topics.${topic}`)}</Text>
        </Row>
      )}
      <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
        {formatMessage(content, t, locale)}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1, maxWidth: '92%', borderRadius: CARD_RADIUS, paddingHorizontal: 16, paddingVertical: 12 },
  own: { alignSelf: 'flex-end' },
  received: { borderWidth: 1 },
  withTopic: { flexGrow: 1 },
});
