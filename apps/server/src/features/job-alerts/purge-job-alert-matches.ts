import { idSchema } from '@fach/domain/ids/id-schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { defineTask } from '../../jobs/task.ts';

export const PURGE_BATCH_SIZE = 10_000;

/** Returns the offers of the next PURGE_BATCH_SIZE matches, in ascending order. */
async function listBatchOfferIds(database: Database, afterOfferId: string | undefined): Promise<string[]> {
  let matches = database.selectFrom('jobAlertMatches').select('offerId').orderBy('offerId').limit(PURGE_BATCH_SIZE);
  if (afterOfferId) {
    matches = matches.where('offerId', '>', afterOfferId);
  }
  const rows = await database
    .selectFrom(matches.as('matches'))
    .select('offerId')
    .distinct()
    .orderBy('offerId')
    .execute();
  return rows.map((row) => row.offerId);
}

/**
 * Deletes the matches of deleted alerts in one batch, and enqueues the next batch.
 * An existing alert keeps all its matches, because a closed offer can be reopened at any time.
 */
async function purgeJobAlertMatches(database: Database, afterOfferId: string | undefined): Promise<void> {
  const offerIds = await listBatchOfferIds(database, afterOfferId);
  if (offerIds.length === 0) {
    return;
  }
  await database
    .deleteFrom('jobAlertMatches')
    .where(sql<boolean>`offer_id = any(${offerIds})`)
    .where(sql<boolean>`not exists (select from job_alerts where id = job_alert_id)`)
    .execute();
  await enqueueJob(
    database,
    PURGE_JOB_ALERT_MATCHES_TASK,
    { afterOfferId: offerIds.at(-1) },
    { jobKey: PURGE_JOB_ALERT_MATCHES_TASK.name },
  );
}

export const PURGE_JOB_ALERT_MATCHES_TASK = defineTask({
  name: 'purge_job_alert_matches',
  schedule: '50 1 * * 0',
  payloadSchema: z.object({ afterOfferId: idSchema.optional() }),
  // Runs after every job that notifies a user.
  priority: 100,
  run: ({ database }, { afterOfferId }) => purgeJobAlertMatches(database, afterOfferId),
});
