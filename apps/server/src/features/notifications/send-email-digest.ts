import { subtractDuration } from '@fach/domain/dates/durations';
import { EMAIL_DIGEST_DELAY_MINUTES } from '@fach/domain/notifications/notification-schemas';
import { type RawBuilder, sql } from 'kysely';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { RecipientRefusedError } from '../../ports/mailer.ts';
import { buildDigestEmail } from './build-digest-email.ts';
import type { NotificationDetails } from './format-notification.ts';
import { selectNotifications } from './notification-queries.ts';
import { getNotificationSettings, isTypeEnabled, updateNotificationSettings } from './notification-settings.ts';

const MIN_DIGEST_INTERVAL = { hours: 1 };

/** The enclosing query must select from `notifications`. */
export function isDigestDue(now: Date): RawBuilder<boolean> {
  return sql`(
    notifications.is_email_pending
    and notifications.created_at <= ${subtractDuration(now, { minutes: EMAIL_DIGEST_DELAY_MINUTES })}
    and not exists (
      select from notification_settings
      where user_id = notifications.user_id and last_digest_at > ${subtractDuration(now, MIN_DIGEST_INTERVAL)}
    )
  )`;
}

async function listDigestNotifications(database: Database, userId: string, now: Date): Promise<NotificationDetails[]> {
  const { emailDigestEnabled } = await getNotificationSettings(database, userId);
  if (!emailDigestEnabled) {
    return [];
  }
  return selectNotifications(database)
    .where('notifications.userId', '=', userId)
    .where(isDigestDue(now))
    .where(isTypeEnabled())
    .orderBy('notifications.createdAt', 'desc')
    .execute();
}

function ignoreRefusedRecipient(error: unknown): void {
  if (!(error instanceof RecipientRefusedError)) throw error;
}

/** Due notifications that the user's settings exclude are not emailed later either. */
export async function sendEmailDigest(dependencies: Dependencies, userId: string): Promise<void> {
  const { config, database, clock, mailer } = dependencies;
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    // No row is locked until the mail server has responded, so a slow one delays no request.
    await acquireLock(transaction, `email-digest:${userId}`);
    const notifications = await listDigestNotifications(transaction, userId, now);
    const recipient = await transaction
      .selectFrom('users')
      .select(['id', 'email', 'locale'])
      .where('id', '=', userId)
      .where('email', 'is not', null)
      .where('suspendedAt', 'is', null)
      .$narrowType<{ email: string }>()
      .executeTakeFirst();
    const email = recipient && notifications.length > 0 && buildDigestEmail(config, recipient, notifications);
    if (email) {
      await mailer.sendEmail(email).catch(ignoreRefusedRecipient);
    }

    await transaction
      .updateTable('notifications')
      .set({ isEmailPending: false })
      .where('userId', '=', userId)
      .where(isDigestDue(now))
      .execute();
    if (email) {
      await updateNotificationSettings(transaction, userId, { lastDigestAt: now });
    }
  });
}
