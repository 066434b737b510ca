import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/** The `trade` of the listing that a search without a trade filter reads. */
export const ANY_TRADE = '*';

/** Rebuilds the listings of `userIds`. Call it in every transaction that changes a profile or its qualifications. */
export async function indexCandidates(transaction: Database, userIds: string[]): Promise<void> {
  const isSelected = sql<boolean>`user_id = any(${userIds})`;
  // The row lock serializes concurrent changes, so the last rebuild sees all of them.
  await transaction.selectFrom('tradespersonProfiles').select('userId').where(isSelected).forNoKeyUpdate().execute();
  await transaction.deleteFrom('candidateListings').where(isSelected).execute();
  await sql`
    insert into candidate_listings
      (user_id, trade, created_at, region, city_key, locality_id, work_countries, language_codes, qualification_codes)
    select
      user_id, unnest(array_append(trades, ${ANY_TRADE})), created_at, region, city_key, locality_id, work_countries,
      array(select skill ->> 'language' from jsonb_array_elements(languages) as skill),
      array(select code from qualifications where qualifications.user_id = tradesperson_profiles.user_id)
    from tradesperson_profiles
    where ${isSelected} and is_complete and visible_in_search
  `.execute(transaction);
}
