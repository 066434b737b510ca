import { randomUUID } from 'node:crypto';
import { getToday } from '@fach/domain/dates/dates';
import { type Entry, type EntryKind, MAX_ENTRY_COUNTS, type Period } from '@fach/domain/entries/entry-schemas';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { QueryContext } from '../../dependencies.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { ENTRY_TABLES, listEntries } from './entry-queries.ts';

function validateStartDate({ startDate }: Period, now: Date): void {
  if (startDate > getToday(now)) {
    throw createFieldError('startDate', 'date_in_future');
  }
}

/** Repeating a request with the same `id` creates nothing and returns the stored entry. */
export async function createEntry(
  { database, clock }: QueryContext,
  kind: EntryKind,
  userId: string,
  { id = randomUUID(), ...input }: Period & { id?: string },
): Promise<Entry> {
  const now = clock.getNow();
  validateStartDate(input, now);

  return database.transaction().execute(async (transaction) => {
    // The lock keeps parallel requests within the limit.
    await acquireLock(transaction, `entries:${userId}`);
    const entries = await listEntries(transaction, kind, userId);
    const storedEntry = entries.find((entry) => entry.id === id);
    if (storedEntry) {
      return storedEntry;
    }
    const limit = MAX_ENTRY_COUNTS[kind];
    if (entries.length >= limit) {
      throw new ApiError('limit_reached', `user ${userId} already has ${limit} ${kind} entries`, { limit });
    }

    return transaction
      .insertInto(ENTRY_TABLES[kind])
      .values({ ...input, id, userId, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError(`${kind} entry`, id));
  });
}

export async function updateEntry(
  { database, clock }: QueryContext,
  kind: EntryKind,
  userId: string,
  { id, ...input }: Entry,
): Promise<Entry> {
  validateStartDate(input, clock.getNow());

  return database
    .updateTable(ENTRY_TABLES[kind])
    .set(input)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError(`${kind} entry`, id));
}
