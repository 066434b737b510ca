import { Expo } from 'expo-server-sdk';
import type { PushSender } from '../ports/push-sender.ts';

export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async sendMessages(messages) {
      await expo.sendPushNotificationsAsync(messages);
    },
  };
}
