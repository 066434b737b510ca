import { subtractDuration } from '@fach/domain/dates/durations';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { canContact } from './application-access.ts';

const MIN_WAITING_DURATION = { days: 7 };
// Ends the reminders to a company that no longer uses its account.
const MAX_WAITING_DURATION = { days: 90 };
const REMINDER_INTERVAL = { days: 7 };

/** Sends each company with unanswered applications one reminder, which names the offer that has the most. */
export async function sendApplicationReminders({ database, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const waitingOffers = transaction
      .selectFrom('applications')
      .innerJoin('users', 'users.id', 'applications.companyId')
      .innerJoin('offers', 'offers.id', 'applications.offerId')
      .distinctOn('applications.companyId')
      .select(['applications.companyId', 'offerId'])
      .where('applications.status', '=', sql.lit('submitted' as const))
      .where('respondedAt', 'is', null)
      .where('applications.createdAt', '<=', subtractDuration(now, MIN_WAITING_DURATION).toISOString())
      .where('applications.createdAt', '>', subtractDuration(now, MAX_WAITING_DURATION).toISOString())
      .where('users.deletedAt', 'is', null)
      .where('users.suspendedAt', 'is', null)
      // The company can still contact the applicants of a removed offer, but must not be prompted to.
      .where('offers.removedAt', 'is', null)
      .where(canContact(sql.ref<string>('applications.companyId'), sql.ref('applications.tradespersonId')))
      .groupBy(['applications.companyId', 'offerId'])
      .orderBy('applications.companyId')
      .orderBy(sql`count(*)`, 'desc');

    // The conditional upsert returns a company once per REMINDER_INTERVAL, however many jobs run.
    const reminders = await transaction
      .with('waitingOffers', () => waitingOffers)
      .with('dueCompanies', (query) =>
        query
          .insertInto('applicationReminders')
          .columns(['companyId', 'remindedAt'])
          .expression(sql`select company_id, ${now} from waiting_offers`)
          .onConflict((conflict) =>
            conflict
              .column('companyId')
              .doUpdateSet({ remindedAt: now })
              .where('applicationReminders.remindedAt', '<=', subtractDuration(now, REMINDER_INTERVAL).toISOString()),
          )
          .returning('companyId'),
      )
      .selectFrom('dueCompanies')
      .innerJoin('waitingOffers', 'waitingOffers.companyId', 'dueCompanies.companyId')
      .selectAll('waitingOffers')
      .execute();

    await createNotifications(
      transaction,
      now,
      reminders.map(({ companyId, offerId }) => ({
        userId: companyId,
        data: { type: 'applications_waiting', offerId },
      })),
    );
  });
}
