import { setTimeout as wait } from 'node:timers/promises';
import { subtractDuration } from '@fach/domain/dates/durations';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';

const HEARTBEAT_INTERVAL_MS = 3000;
const RETRY_DELAY_MS = 1000;
const HEARTBEAT_TIMEOUT = { seconds: 15 };

/** Returns the recorded time. It is the database's, because the workers' clocks can differ. */
async function recordHeartbeat(database: Database, poolId: string): Promise<Date> {
  const { recordedAt } = await database
    .insertInto('workerHeartbeats')
    .values({ poolId, recordedAt: sql`now()` })
    .onConflict((conflict) => conflict.column('poolId').doUpdateSet({ recordedAt: sql`now()` }))
    .returning('recordedAt')
    .executeTakeFirstOrThrow();
  return new Date(recordedAt);
}

/** Releases the jobs of the pools without a heartbeat since `cutoff`. Graphile Worker would wait for 4 hours. */
async function unlockAbandonedJobs(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('workerHeartbeats').where('recordedAt', '<', cutoff.toISOString()).execute();
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < ${cutoff}
      except
      select pool_id from worker_heartbeats
    ))
  `.execute(database);
}

async function sendHeartbeats({ database, logger }: Dependencies, poolId: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      const recordedAt = await recordHeartbeat(database, poolId);
      // After a database outage every heartbeat is stale. This wait lets the other pools renew theirs first.
      await wait(HEARTBEAT_INTERVAL_MS, undefined, { signal });
      await unlockAbandonedJobs(database, subtractDuration(recordedAt, HEARTBEAT_TIMEOUT));
    } catch (error) {
      if (error instanceof Error && error.name === 'AbortError') return;
      logger.error({ err: error, poolId }, 'worker heartbeat failed');
      await wait(RETRY_DELAY_MS);
    }
  }
}

/** Until it is disposed, shows that the worker pool `poolId` is running, and releases the jobs of pools that are not. */
export function startHeartbeat(dependencies: Dependencies, poolId: string): Disposable {
  const stopController = new AbortController();
  void sendHeartbeats(dependencies, poolId, stopController.signal);
  return { [Symbol.dispose]: () => stopController.abort() };
}
