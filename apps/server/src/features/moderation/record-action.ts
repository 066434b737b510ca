import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { sendActionEmailTask } from './moderation-tasks.ts';

/** Logs `action`, enqueues the email to the affected user, and returns the action's id. */
export async function recordAction(
  transaction: Database,
  action: Insertable<Tables['moderationActions']>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('moderationActions')
    .values(action)
    .returning('id')
    .executeTakeFirstOrThrow();
  // A dismissed report has no effect on the reported user.
  if (action.type !== 'dismiss_report') {
    await enqueueJob(transaction, sendActionEmailTask, { actionId: id });
  }
  return id;
}
