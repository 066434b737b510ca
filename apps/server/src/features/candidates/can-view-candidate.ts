import { type RawBuilder, sql } from 'kysely';
import { isSuspended } from '../accounts/is-suspended.ts';
import { isBlocked } from '../blocks/is-blocked.ts';

const APPLICATION_ACCESS_DURATION = sql`interval '180 days'`;

export function isVerifiedCompany(companyId: string): RawBuilder<boolean> {
  return sql`exists (select from company_profiles where user_id = ${companyId} and verified_at is not null)`;
}

/** The enclosing query must select from `tradespersonProfiles`. */
export function isVisibleInSearch(companyId: string): RawBuilder<boolean> {
  return sql`(
    tradesperson_profiles.is_complete
    and tradesperson_profiles.visible_in_search
    and (not tradesperson_profiles.verified_companies_only or ${isVerifiedCompany(companyId)})
  )`;
}

/** The enclosing query must select from `tradespersonProfiles`. */
export function hasApplicationAccess(companyId: string, now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from applications
    where tradesperson_id = tradesperson_profiles.user_id
      and company_id = ${companyId}
      and status <> 'withdrawn'
      and updated_at > ${now}::timestamptz - ${APPLICATION_ACCESS_DURATION}
  )`;
}

/** The only access rule for a tradesperson's data. The enclosing query must select from `tradespersonProfiles`. */
export function canViewCandidate(companyId: string, now: Date): RawBuilder<boolean> {
  const candidateId = sql.ref<string>('tradespersonProfiles.userId');
  return sql`(
    (${isVisibleInSearch(companyId)} or ${hasApplicationAccess(companyId, now)})
    and not ${isBlocked(companyId, candidateId)}
    and not ${isSuspended(candidateId)}
  )`;
}
