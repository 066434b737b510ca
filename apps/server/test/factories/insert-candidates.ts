import { sql } from 'kysely';
import { buildCandidateListing, selectListedCandidates } from '../../src/features/candidates/index-candidate.ts';

/** Inserts `candidateCount` visible profiles without requests, for tests of large limits, and returns their ids. */
export async function insertCandidates(server, candidateCount) {
  const { rows } = await sql`
    with inserted_users as (
      insert into users (email, role, locale, created_at)
      select gen_random_uuid() || '@example.com', 'tradesperson', 'en', now() from generate_series(1, ${candidateCount})
      returning id
    )
    insert into tradesperson_profiles (user_id, region, city, is_complete, visible_in_search, created_at)
    select id, 'PL-22', 'Gdynia', true, true, now() from inserted_users
    returning user_id
  `.execute(server.database);
  const userIds = rows.map((row) => row.userId);
  const candidates = await selectListedCandidates(server.database).where('userId', 'in', userIds).execute();
  await server.database.insertInto('candidateListings').values(candidates.map(buildCandidateListing)).execute();
  return userIds;
}
