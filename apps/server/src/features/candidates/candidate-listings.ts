import type { CandidateFilters } from '@fach/domain/candidates/candidate-filters';
import { QUALIFICATION_DEFINITIONS } from '@fach/domain/qualifications/qualification-catalogue';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { listAcceptedCodes } from '../qualifications/qualification-filter.ts';

/** Listings store these terms, so a change to the catalogue's relations needs a migration that rebuilds them. */
const QUALIFICATION_TERMS = QUALIFICATION_DEFINITIONS.flatMap(({ code }) =>
  listAcceptedCodes(code).map((heldCode) => ({ heldCode, term: getListingTerm({ qualification: code }) })),
);

/** Returns the term whose listings contain every match of `filters`, preferring the more selective filter. */
export function getListingTerm({ trade, qualification, region, language }: CandidateFilters): string {
  if (trade) return `trade:${trade}`;
  if (qualification) return `qualification:${qualification}`;
  if (region) return `region:${region}`;
  if (language) return `language:${language}`;
  return 'all';
}

/** Rebuilds the listings of `userIds`. Call it in every transaction that changes a profile or its qualifications. */
export async function indexCandidates(transaction: Database, userIds: string[]): Promise<void> {
  const isSelected = sql<boolean>`user_id = any(${userIds})`;
  const heldCodes = QUALIFICATION_TERMS.map(({ heldCode }) => heldCode);
  const terms = QUALIFICATION_TERMS.map(({ term }) => term);

  // The row lock serializes concurrent changes, so the last rebuild sees all of them.
  await transaction.selectFrom('tradespersonProfiles').select('userId').where(isSelected).forNoKeyUpdate().execute();
  await transaction.deleteFrom('candidateListings').where(isSelected).execute();
  await sql`
    with profile as materialized (
      select
        user_id, trades, created_at, region, city_key, locality_id, work_countries,
        array(select skill ->> 'language' from jsonb_array_elements(languages) as skill) as language_codes,
        array(select code from qualifications where user_id = tradesperson_profiles.user_id) as qualification_codes
      from tradesperson_profiles
      where ${isSelected} and is_complete and visible_in_search
    )
    insert into candidate_listings
      (user_id, term, created_at, region, city_key, locality_id, work_countries, language_codes, qualification_codes)
    select user_id, term, created_at, region, city_key, locality_id, work_countries, language_codes, qualification_codes
    from profile, lateral (
      select 'all' as term
      union select 'region:' || region
      union select 'trade:' || unnest(trades)
      union select 'language:' || unnest(language_codes)
      union select term from unnest(${heldCodes}::text[], ${terms}::text[]) as qualification_terms (held_code, term)
        where held_code = any(qualification_codes)
    ) as terms
  `.execute(transaction);
}
