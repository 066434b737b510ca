import { type RawBuilder, sql } from 'kysely';
import { canViewCandidate, hasApplicationAccess } from '../candidates/can-view-candidate.ts';

/** Whether `companyId` may see a document. The enclosing query must select from `documents`. */
export function canViewDocument(companyId: string, now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from tradesperson_profiles
    where tradesperson_profiles.user_id = documents.user_id
      and ${canViewCandidate(companyId, now)}
      and (not documents.requires_application or ${hasApplicationAccess(companyId, now)})
  )`;
}
