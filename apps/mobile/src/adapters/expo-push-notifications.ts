// SKELETON
import type { PushNotifications } from '../ports/push-notifications.ts';

export function createExpoPushNotifications(): PushNotifications {
  return {};
}
