import type { NotificationData } from '@fach/domain/notifications/notification-data';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { MAX_PUSH_BATCH_SIZE } from '../../ports/push-sender.ts';
import { enqueuePushBatches } from './push-tasks.ts';

export interface NewNotification {
  userId: string;
  data: NotificationData;
  /** The expiry date that a reminder is about. */
  validUntil?: string;
}

/**
 * Inserts inbox rows and their push batches with one statement, however many there are, and enqueues the batches.
 * A row records its application's current status, so call this after the status is written.
 */
export async function createNotifications(
  transaction: Database,
  now: Date,
  notifications: NewNotification[],
): Promise<void> {
  const { rows: batches } = await sql<{ id: string }>`
    with inserted as (
      insert into notifications (user_id, created_at, data, valid_until, is_email_pending, application_status)
      select
        "userId", ${now}, data, "validUntil",
        data ->> 'type' <> 'job_alert',
        (select status from applications where id = (data ->> 'applicationId')::uuid)
      from jsonb_to_recordset(${notifications}) as input ("userId" uuid, data jsonb, "validUntil" date)
      returning id, user_id
    ), deliveries as (
      select
        json_build_object('notificationId', inserted.id, 'pushTokenId', push_tokens.id::text) as delivery,
        (row_number() over () - 1) / ${sql.lit(MAX_PUSH_BATCH_SIZE)} as batch_index
      from inserted join push_tokens using (user_id)
    )
    insert into push_batches (deliveries)
    select json_agg(delivery) from deliveries group by batch_index
    returning id
  `.execute(transaction);

  const batchIds = batches.map((batch) => batch.id);
  const isBulk = batchIds.length > 1 || notifications.some(({ data }) => data.type === 'job_alert');
  await enqueuePushBatches(transaction, batchIds, isBulk ? 'bulk' : 'immediate');
}
