import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { PushMessage } from '../../ports/push-sender.ts';
import { formatNotification } from './format-notification.ts';
import { selectNotifications } from './notification-queries.ts';
import { isTypeEnabled } from './notification-settings.ts';
import type { PushDelivery } from './notification-tables.ts';

/**
 * Builds the messages of `deliveries` in each recipient's current language. It omits a delivery whose token has
 * moved to another account, whose type the recipient has turned off, or that advertises an offer that is not open.
 */
export async function listPushMessages(
  database: Database,
  deliveries: PushDelivery[],
): Promise<{ delivery: PushDelivery; message: PushMessage }[]> {
  const deliveryRows = sql<PushDelivery>`(
    select "notificationId" as notification_id, "pushTokenId" as push_token_id
    from jsonb_to_recordset(${deliveries}) as input ("notificationId" uuid, "pushTokenId" bigint)
  )`;
  // LIMIT keeps this subquery an index lookup per delivery. As a plain join, it is planned as a table scan.
  const notification = selectNotifications(database)
    .where('notifications.userId', '=', sql.ref<string>('pushTokens.userId'))
    .where('notifications.id', '=', sql.ref<string>('deliveries.notificationId'))
    .where(isTypeEnabled())
    .limit(sql.lit(1));
  const rows = await database
    .selectFrom(deliveryRows.as('deliveries'))
    .innerJoin('pushTokens', 'pushTokens.id', 'deliveries.pushTokenId')
    .innerJoin('users', 'users.id', 'pushTokens.userId')
    .crossJoinLateral(notification.as('notification'))
    .selectAll('notification')
    .select(['deliveries.pushTokenId', 'pushTokens.token', 'users.locale'])
    .where('users.suspendedAt', 'is', null)
    .execute();

  return rows
    .filter(({ type, offerStatus }) => offerStatus === 'open' || (type !== 'job_alert' && type !== 'invitation'))
    .map((row) => ({
      delivery: { notificationId: row.id, pushTokenId: row.pushTokenId },
      message: { to: row.token, ...formatNotification(row, row.locale), data: row.data },
    }));
}
