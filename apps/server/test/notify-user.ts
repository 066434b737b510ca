import { createNotifications } from '../src/features/notifications/create-notifications.ts';

/** Creates `count` equal notifications, without the event that would cause them. */
export function notifyUser(server, user, { data = { type: 'qualification_expiring', code: 'vt2' }, count = 1 } = {}) {
  return createNotifications(server.database, server.clock.getNow(), Array(count).fill({ userId: user.id, data }));
}
