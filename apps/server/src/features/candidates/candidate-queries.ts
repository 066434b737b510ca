import type { Candidate, CandidateSummary } from '@fach/domain/candidates/candidate-schemas';
import { getToday } from '@fach/domain/dates/dates';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectExperienceYears } from '../entries/entry-queries.ts';
import { selectCurrentAvailability, selectFutureAvailableFrom } from '../profiles/current-availability.ts';
import { canViewCandidate } from './can-view-candidate.ts';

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

export function getCandidate(context: QueryContext, companyId: string, candidateId: string): Promise<Candidate> {
  return selectCandidateSummaries(context, companyId)
    .innerJoin('users', 'users.id', 'tradespersonProfiles.userId')
    .select(['tradespersonProfiles.skills', 'tradespersonProfiles.phone', 'users.email'])
    .where('tradespersonProfiles.userId', '=', candidateId)
    .executeTakeFirstOrThrow(() => createNotFoundError('candidate', candidateId));
}
