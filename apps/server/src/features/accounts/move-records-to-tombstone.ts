import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { Viewer } from './viewer.ts';

type ColumnReference = { [Table in keyof Tables]: { table: Table; column: keyof Tables[Table] } }[keyof Tables];

/** The references to a user in the records that the other party or the operator keeps. */
const RETAINED_REFERENCES: ColumnReference[] = [
  { table: 'offers', column: 'companyId' },
  { table: 'applications', column: 'companyId' },
  { table: 'applications', column: 'tradespersonId' },
  { table: 'reports', column: 'reporterId' },
  { table: 'reports', column: 'targetId' },
  { table: 'reports', column: 'targetUserId' },
  { table: 'moderationActions', column: 'userId' },
];

/** Keeps each statement within the statement timeout, however many applications a company has. */
const BATCH_SIZE = 1000;

async function replaceUserId(
  transaction: Database,
  { table, column }: ColumnReference,
  userId: string,
  tombstoneId: string,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table)} where ${sql.ref(column)} = ${userId}
  `.execute(transaction);

  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    const ids = rows.slice(index, index + BATCH_SIZE).map((row) => row.id);
    await sql`
      update ${sql.table(table)} set ${sql.ref(column)} = ${tombstoneId} where id = any(${ids})
    `.execute(transaction);
  }
}

/** A tombstone is a `users` row with a new id and no address. The app shows it as "Deleted account". */
export async function moveRecordsToTombstone(transaction: Database, now: Date, user: Viewer): Promise<void> {
  const tombstone = await transaction
    .insertInto('users')
    .values({ role: user.role, locale: 'en', createdAt: now, deletedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  for (const reference of RETAINED_REFERENCES) {
    await replaceUserId(transaction, reference, user.id, tombstone.id);
  }
}
