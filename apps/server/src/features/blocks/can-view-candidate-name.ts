import { type RawBuilder, sql } from 'kysely';
import { canViewCandidate } from '../candidates/can-view-candidate.ts';

/**
 * A company still sees an applicant's name after its access to the profile has ended.
 * The enclosing query must select from `tradespersonProfiles`.
 */
export function canViewCandidateName(companyId: string, now: Date): RawBuilder<boolean> {
  return sql`(${canViewCandidate(companyId, now)} or exists (
    select from applications where tradesperson_id = tradesperson_profiles.user_id and company_id = ${companyId}
  ))`;
}
