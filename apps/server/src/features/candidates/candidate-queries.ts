import type { CandidateSummary } from '@fach/domain/candidates/candidate-schemas';
import { getToday } from '@fach/domain/dates/dates';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectExperienceYears } from '../entries/entry-queries.ts';
import { selectCurrentAvailability, selectFutureAvailableFrom } from '../profiles/current-availability.ts';
import { canViewCandidate, hasApplicationAccess } from './can-view-candidate.ts';

function isSavedBy(companyId: string): RawBuilder<boolean> {
  return sql`exists (
    select from saved_candidates where tradesperson_id = tradesperson_profiles.user_id and company_id = ${companyId}
  )`;
}

export interface CandidateViewer {
  companyId: string;
  now: Date;
  today: string;
}

export function createCandidateViewer(companyId: string, now: Date): CandidateViewer {
  return { companyId, now, today: getToday(now) };
}

/** Selects the candidates whom `companyId` may see. */
export function selectCandidateSummaries(
  database: Database,
  { companyId, now, today }: CandidateViewer,
): SelectQueryBuilder<Tables, 'tradespersonProfiles', { summary: CandidateSummary }> {
  return database
    .selectFrom('tradespersonProfiles')
    .select((builder) =>
      jsonBuildObject({
        id: builder.ref('tradespersonProfiles.userId'),
        displayName: builder.ref('displayName'),
        headline: builder.ref('headline'),
        trades: builder.ref('trades'),
        region: builder.ref('region'),
        city: builder.ref('city'),
        availability: selectCurrentAvailability(today),
        availableFrom: selectFutureAvailableFrom(today),
        experienceYears: selectExperienceYears(today),
        isSaved: isSavedBy(companyId),
      }).as('summary'),
    )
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
