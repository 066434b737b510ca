import type { CandidateSummary } from '@fach/domain/candidates/candidate-schemas';
import { getToday } from '@fach/domain/dates/dates';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectExperienceYears } from '../entries/entry-queries.ts';
import { selectCurrentAvailability, selectFutureAvailableFrom } from '../profiles/current-availability.ts';
import { canViewCandidate, hasApplicationAccess } from './can-view-candidate.ts';

function isSavedBy(companyId: string): RawBuilder<boolean> {
  return sql`exists (
    select from saved_candidates where tradesperson_id = tradesperson_profiles.user_id and company_id = ${companyId}
  )`;
}

/** Selects the candidates whom `companyId` may see. */
export function selectCandidateSummaries(
  { database, clock }: QueryContext,
  companyId: string,
): SelectQueryBuilder<Tables, 'tradespersonProfiles', CandidateSummary> {
  const now = clock.getNow();
  const today = getToday(now);
  return database
    .selectFrom('tradespersonProfiles')
    .select([
      'tradespersonProfiles.userId as id',
      'tradespersonProfiles.displayName',
      'tradespersonProfiles.headline',
      'tradespersonProfiles.trades',
      'tradespersonProfiles.region',
      'tradespersonProfiles.city',
      selectCurrentAvailability(today).as('availability'),
      selectFutureAvailableFrom(today).as('availableFrom'),
      selectExperienceYears(today).as('experienceYears'),
      isSavedBy(companyId).as('isSaved'),
    ])
    .where(canViewCandidate(companyId, now));
}

/**
 * Throws `not_found` unless `companyId` may see the candidate. The lock delays the deletion of the profile until
 * `transaction` ends, so that the caller can insert a row that references it.
 */
export function lockCandidate(
  transaction: Database,
  companyId: string,
  candidateId: string,
  now: Date,
): Promise<{ isApplicant: boolean }> {
  return transaction
    .selectFrom('tradespersonProfiles')
    .select(hasApplicationAccess(companyId, now).as('isApplicant'))
    .where('userId', '=', candidateId)
    .where(canViewCandidate(companyId, now))
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createNotFoundError('candidate', candidateId));
}
