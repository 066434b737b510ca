import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Task } from './task.ts';

interface JobOptions {
  runAt?: Date;
  /** Jobs of one named queue run one at a time, across all workers. */
  queueName?: string;
  /** At most one waiting job has this key. Enqueueing another replaces its payload and keeps its `runAt`. */
  jobKey?: string;
}

/** Adds a job inside `transaction`, so that it exists exactly when the change that causes it is committed. */
export async function enqueueJob<Payload extends object>(
  transaction: Database,
  task: Task<Payload>,
  payload: Payload,
  options: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      identifier => ${task.name},
      payload => ${payload},
      max_attempts => ${task.maxAttemptCount ?? null},
      priority => ${task.priority ?? null},
      queue_name => ${options.queueName ?? null},
      run_at => ${options.runAt ?? null},
      job_key => ${options.jobKey ?? null},
      job_key_mode => 'preserve_run_at'
    )
  `.execute(transaction);
}
