import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { buildListing } from '../listings/build-listing.ts';
import { listCandidateLexemes, type SearchableCandidate } from './candidate-lexemes.ts';

type ListedCandidate = SearchableCandidate & Omit<Tables['candidateListings'], 'searchVector'>;

export function selectListedCandidates(
  database: Database,
): SelectQueryBuilder<Tables, 'tradespersonProfiles', ListedCandidate> {
  const qualificationCodes = sql<string[]>`array(
    select code from qualifications where user_id = tradesperson_profiles.user_id
  )`;
  return database
    .selectFrom('tradespersonProfiles')
    .leftJoin('localities', 'localities.id', 'tradespersonProfiles.localityId')
    .selectAll('tradespersonProfiles')
    .select(['userId as id', 'createdAt as listedAt', 'visibleInSearch as isVisible', 'latitude', 'longitude'])
    .select(qualificationCodes.as('qualificationCodes'))
    .where('isComplete', '=', true);
}

export function buildCandidateListing(candidate: ListedCandidate): Tables['candidateListings'] {
  const lexemes = listCandidateLexemes(candidate);
  return { ...buildListing('candidateListings', candidate, lexemes), isVisible: candidate.isVisible };
}

/**
 * Call it in every transaction that changes a profile or its qualifications.
 * The transaction must have locked the profile, so that the last of concurrent changes sees all of them.
 */
export async function indexCandidate(transaction: Database, userId: string): Promise<void> {
  const candidate = await selectListedCandidates(transaction).where('userId', '=', userId).executeTakeFirst();
  if (!candidate) {
    await transaction.deleteFrom('candidateListings').where('id', '=', userId).execute();
    return;
  }

  const listing = buildCandidateListing(candidate);
  await transaction
    .insertInto('candidateListings')
    .values(listing)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(listing))
    .execute();
}
