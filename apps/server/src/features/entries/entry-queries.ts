import type { EntriesByKind, EntryKind } from '@fach/domain/entries/entry-schemas';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';

export const ENTRY_TABLES = { experience: 'experienceEntries', education: 'educationEntries' } as const;

/** Returns the entries of `userId`, latest `startDate` first. */
export async function listEntries<Kind extends EntryKind>(
  database: Database,
  kind: Kind,
  userId: string,
): Promise<EntriesByKind[Kind][]> {
  const { rows } = await sql<EntriesByKind[Kind]>`
    select * from ${sql.table(ENTRY_TABLES[kind])}
    where user_id = ${userId}
    order by start_date desc, created_at desc, id
  `.execute(database);
  return rows;
}

export async function deleteEntry(database: Database, kind: EntryKind, userId: string, entryId: string): Promise<void> {
  await database
    .deleteFrom(ENTRY_TABLES[kind])
    .where('id', '=', entryId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(`${kind} entry`, entryId));
}

/**
 * The completed years of experience up to `today`; overlapping entries count once.
 * The enclosing query must select from `tradespersonProfiles`.
 */
export function selectExperienceYears(today: string): RawBuilder<number> {
  return sql`(
    select coalesce(sum(upper(period) - lower(period)), 0)::integer / 365
    from unnest((
      select range_agg(daterange(start_date, least(end_date, ${today}), '[]'))
      from experience_entries
      where user_id = tradesperson_profiles.user_id and start_date <= ${today}
    )) as period
  )`;
}
