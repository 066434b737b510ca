import { sql } from 'kysely';
import type { Database } from './database.ts';

/** Serializes all transactions that use the same `lockName`, across processes, until `transaction` ends. */
export async function acquireLock(transaction: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
