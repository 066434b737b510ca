import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

export const HEARTBEAT_INTERVAL_MS = 5000;

// The database's clock is used throughout, because the workers' clocks can differ.
const HEARTBEAT_CUTOFF = sql<string>`now() - interval '30 seconds'`;

export async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  await database
    .insertInto('workerHeartbeats')
    .values({ poolId, recordedAt: sql`now()` })
    .onConflict((conflict) => conflict.column('poolId').doUpdateSet({ recordedAt: sql`now()` }))
    .execute();
}

/** Releases the jobs of worker pools whose heartbeat has stopped. Graphile Worker would keep them locked for 4 hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.deleteFrom('workerHeartbeats').where('recordedAt', '<', HEARTBEAT_CUTOFF).execute();
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < ${HEARTBEAT_CUTOFF}
      except
      select pool_id from worker_heartbeats
    ))
  `.execute(database);
}
