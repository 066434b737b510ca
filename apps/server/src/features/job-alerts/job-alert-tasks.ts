import { idSchema } from '@fach/domain/ids/id-schemas';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { defineTask, type Task } from '../../jobs/task.ts';
import { notifyMatchingAlerts } from './notify-matching-alerts.ts';

const MATCH_JOB_ALERTS_TASK = defineTask({
  name: 'match_job_alerts',
  payloadSchema: z.object({ offerId: idSchema }),
  // Runs after the jobs that notify one person, such as of a status change.
  priority: 5,
  run: (dependencies, { offerId }) => notifyMatchingAlerts(dependencies, offerId),
});

/** Call it in the transaction that publishes or reopens the offer. */
export function enqueueAlertMatching(transaction: Database, offerId: string): Promise<void> {
  return enqueueJob(transaction, MATCH_JOB_ALERTS_TASK, { offerId });
}

export const JOB_ALERT_TASKS: Task[] = [MATCH_JOB_ALERTS_TASK];
