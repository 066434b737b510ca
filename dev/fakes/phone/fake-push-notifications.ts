// SKELETON
import type { PushNotifications } from '@fach/mobile/src/ports/push-notifications.ts';

export function createFakePushNotifications(): PushNotifications {
  return {};
}
