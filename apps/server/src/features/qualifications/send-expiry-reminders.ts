import { getToday } from '@fach/domain/dates/dates';
import { FINAL_EXPIRY_NOTICE_DAYS, FIRST_EXPIRY_NOTICE_DAYS } from '@fach/domain/qualifications/expiry-notices';
import { sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { createNotifications, type NewNotification } from '../notifications/create-notifications.ts';

/**
 * Notifies the holders of qualifications and documents that expire soon. It selects a range of dates, so it catches
 * up after downtime, and `expiry_reminders` admits each reminder once.
 */
export async function sendExpiryReminders({ database, clock }: QueryContext): Promise<void> {
  const now = clock.getNow();
  const today = getToday(now);
  const firstNoticeDays = sql.lit(FIRST_EXPIRY_NOTICE_DAYS);
  const finalNoticeDays = sql.lit(FINAL_EXPIRY_NOTICE_DAYS);

  await database.transaction().execute(async (transaction) => {
    const { rows: reminders } = await sql<NewNotification>`
      insert into expiry_reminders (user_id, data, valid_until, notice_day_count)
      select
        user_id, data, valid_until,
        case when valid_until <= ${today}::date + ${finalNoticeDays} then ${finalNoticeDays} else ${firstNoticeDays} end
      from (
        select user_id, valid_until, jsonb_build_object('type', 'qualification_expiring', 'code', code) as data
        from qualifications
        union all
        select user_id, valid_until, jsonb_build_object('type', 'document_expiring', 'documentId', id)
        from documents
      ) as subjects
      where valid_until between ${today} and ${today}::date + ${firstNoticeDays}
      on conflict do nothing
      returning user_id, data, valid_until
    `.execute(transaction);
    await createNotifications(transaction, now, reminders);
  });
  await database.deleteFrom('expiryReminders').where('validUntil', '<', today).execute();
}
