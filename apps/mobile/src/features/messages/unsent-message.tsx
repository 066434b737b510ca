import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { MessageBubble } from './message-bubble.tsx';
import type { Outbox, OutboxItem } from './use-outbox.ts';

export function UnsentMessage({ state, message, outbox }: OutboxItem & { outbox: Outbox }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function discardMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('messages.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) outbox.discardMessage(message.id);
  }

  return (
    <Column>
      <MessageBubble isOwn content={message}>
        {state === 'sending' && (
          <Text variant="caption" color="onPrimary">
            {t('messages.sending')}
          </Text>
        )}
      </MessageBubble>
      {state === 'failed' && (
        <Row isWrapping justify="flex-end" style={{ columnGap: 16, rowGap: 0 }}>
          <Text role="alert" variant="label" color="danger">
            {t('messages.notSent')}
          </Text>
          <Button variant="link" label={t('common.discard')} onPress={discardMessage} />
          <Button
            variant="link"
            label={t('common.retry')}
            requiresConnection
            onPress={() => outbox.retryMessage(message)}
          />
        </Row>
      )}
    </Column>
  );
}
