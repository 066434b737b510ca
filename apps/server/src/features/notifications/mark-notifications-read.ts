import type { NotificationData } from '@fach/domain/notifications/notification-data';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/** Marks the notifications of `userId` whose data contains `dataFilter`, which also keeps them out of the email digest. */
export async function markNotificationsRead(
  database: Database,
  now: Date,
  userId: string,
  dataFilter: Partial<NotificationData> = {},
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt: now, isEmailPending: false })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where(sql<boolean>`data @> ${dataFilter}`)
    .execute();
}
