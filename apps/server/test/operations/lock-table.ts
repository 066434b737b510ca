import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { countBlockedStatements } from '../inspect-database.ts';

/** Blocks every write to `tableName`, which keeps a request or a job in progress. Returns the function that unlocks it. */
export async function lockTable({ database }, tableName) {
  const transaction = await database.startTransaction().execute();
  await sql`lock table ${sql.table(tableName)} in share mode`.execute(transaction);

  async function unlockTable() {
    if (!transaction.isRolledBack) await transaction.rollback().execute();
  }
  onTestFinished(unlockTable);
  return unlockTable;
}

export async function waitForBlockedStatement({ database }) {
  await expect.poll(() => countBlockedStatements(database)).toBeGreaterThan(0);
}
