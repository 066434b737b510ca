import type { Timestamp } from '../database/column-types.ts';

export interface WorkerTables {
  workerHeartbeats: { poolId: string; recordedAt: Timestamp };
}
