import type { PushMessage, PushSender } from '@fach/server/ports/push-sender';

export interface FakePushSender extends PushSender {
  sentMessages: PushMessage[];
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    sendMessages(messages) {
      sentMessages.push(...messages);
      return Promise.resolve();
    },
  };
}
