import type { NotificationSettings } from '@fach/domain/notifications/notification-schemas';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';

const DEFAULT_SETTINGS: NotificationSettings = { disabledTypes: [], emailDigestEnabled: true };

/** Whether the recipient accepts pushes and emails of this type. The enclosing query must select from `notifications`. */
export function isTypeEnabled(): RawBuilder<boolean> {
  return sql`not exists (
    select from notification_settings
    where user_id = notifications.user_id and notifications.type = any(disabled_types)
  )`;
}

export async function getNotificationSettings(database: Database, userId: string): Promise<NotificationSettings> {
  const settings = await database
    .selectFrom('notificationSettings')
    .select(['disabledTypes', 'emailDigestEnabled'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return settings ?? DEFAULT_SETTINGS;
}

export async function updateNotificationSettings(
  database: Database,
  userId: string,
  update: Partial<NotificationSettings & { lastDigestAt: Date }>,
): Promise<void> {
  await database
    .insertInto('notificationSettings')
    .values({ userId, ...update })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId, ...update }))
    .execute();
}
