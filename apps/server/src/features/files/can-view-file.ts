import { type RawBuilder, sql } from 'kysely';
import { canViewCandidate, hasApplicationAccess } from '../candidates/can-view-candidate.ts';

/** Whether `companyId` may see a document or a stored CV. The enclosing query must select from `table`. */
export function canViewFile(table: 'documents' | 'cvFiles', companyId: string, now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from tradesperson_profiles
    where tradesperson_profiles.user_id = ${sql.table(table)}.user_id
      and ${canViewCandidate(companyId, now)}
      and (not ${sql.table(table)}.requires_application or ${hasApplicationAccess(companyId, now)})
  )`;
}
