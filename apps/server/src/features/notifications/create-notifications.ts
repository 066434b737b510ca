import type { NotificationData } from '@fach/domain/notifications/notification-data';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export interface NewNotification {
  userId: string;
  data: NotificationData;
  /** The expiry date that a reminder is about. */
  validUntil?: string;
}

/**
 * Inserts inbox rows with one statement, however many there are, and enqueues their pushes.
 * A row records its application's current status, so call this after the status is written.
 */
export async function createNotifications(
  transaction: Database,
  now: Date,
  notifications: NewNotification[],
): Promise<void> {
  await sql`
    insert into notifications (user_id, created_at, data, application_status, valid_until, is_email_pending)
    select
      "userId", ${now}, data,
      (select status from applications where id = (data ->> 'applicationId')::uuid),
      "validUntil", data ->> 'type' <> 'job_alert'
    from jsonb_to_recordset(${notifications}) as input ("userId" uuid, data jsonb, "validUntil" date)
  `.execute(transaction);
}
