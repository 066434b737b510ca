import { addDuration } from '@fach/domain/dates/durations';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { deleteApplicationData } from '../applications/delete-application-data.ts';
import { deleteUserFiles } from '../files/user-files.ts';
import { deleteSafetyRecords } from '../moderation/safety-records.ts';
import { closeOfferInTransaction } from '../offers/close-offer.ts';
import { deleteOrphanedRowsTask } from './account-tasks.ts';
import { moveRecordsToTombstone } from './move-records-to-tombstone.ts';

/** Longer than any transaction that can overlap the deletion. */
const ORPHAN_DELETION_DELAY = { minutes: 10 };

/** The tables with a `userId`. Entries, push tokens and verification requests cascade from these. */
const OWNED_TABLES = [
  'sessions',
  'notifications',
  'notificationSettings',
  'jobAlerts',
  'savedOffers',
  'qualifications',
  'expiryReminders',
  'tradespersonProfiles',
  'companyProfiles',
] as const;

/** An offer keeps its title and structured fields, so that its applicants can still tell their applications apart. */
async function closeAndClearOffers(transaction: Database, now: Date, companyId: string): Promise<void> {
  const offers = await transaction
    .selectFrom('offers')
    .select(['id', 'status'])
    .where('companyId', '=', companyId)
    // `indexCompanyOffers` locks them in the same order, which prevents a deadlock.
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const offer of offers) {
    if (offer.status === 'open') {
      await closeOfferInTransaction(transaction, now, offer.id);
    }
    await transaction
      .updateTable('offers')
      .set({ description: '', requirements: '', payText: null })
      .where('id', '=', offer.id)
      .execute();
  }
}

async function deleteOwnedRecords(transaction: Database, userId: string, email: string): Promise<void> {
  for (const table of OWNED_TABLES) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await transaction.deleteFrom('savedCandidates').where('companyId', '=', userId).execute();
  await transaction.deleteFrom('profileViews').where('companyId', '=', userId).execute();
  await transaction.deleteFrom('rateLimitCounters').where('subject', '=', userId).execute();
  await transaction.deleteFrom('signInChallenges').where('email', '=', email).execute();
}

/** Deletes the account in one transaction. Deleting an account that no longer exists changes nothing. */
export async function deleteAccount({ database, clock }: QueryContext, userId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Inserting a row locks the parent of its foreign key. These two locks therefore wait for the requests that have
    // already inserted one, and any later insert waits for the commit and then violates its foreign key.
    const user = await transaction
      .selectFrom('users')
      .select(['id', 'email', 'role'])
      .where('id', '=', userId)
      .forUpdate()
      .$narrowType<{ email: NotNull }>()
      .executeTakeFirst();
    await transaction
      .selectFrom('tradespersonProfiles')
      .select('userId')
      .where('userId', '=', userId)
      .forUpdate()
      .execute();
    if (!user) {
      return;
    }

    const now = clock.getNow();
    await closeAndClearOffers(transaction, now, userId);
    await deleteApplicationData(transaction, now, user);
    await deleteUserFiles(transaction, userId);
    await deleteSafetyRecords(transaction, userId);
    await deleteOwnedRecords(transaction, userId, user.email);
    await moveRecordsToTombstone(transaction, now, user);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await enqueueJob(
      transaction,
      deleteOrphanedRowsTask,
      { userId },
      { runAt: addDuration(now, ORPHAN_DELETION_DELAY) },
    );
  });
}
