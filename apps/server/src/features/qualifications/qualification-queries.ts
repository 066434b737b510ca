import type { Qualification } from '@fach/domain/qualifications/qualification-schemas';
import type { Credentials } from '@fach/domain/qualifications/requirement-match';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export function listQualifications(database: Database, tradespersonId: string): Promise<Qualification[]> {
  return database
    .selectFrom('qualifications')
    .select(['code', 'validUntil', 'scopeText', 'documentId'])
    .where('userId', '=', tradespersonId)
    .orderBy('code')
    .execute();
}

/** Selects the input of `matchRequirements` as one value, which is null for a user without a tradesperson profile. */
export function selectCredentials(tradespersonId: Expression<string> | string): RawBuilder<Credentials | null> {
  return sql`(
    select json_build_object(
      'trades', holder.trades,
      'languages', holder.languages,
      'qualifications', array(
        select json_build_object('code', code, 'validUntil', valid_until)
        from qualifications where user_id = holder.user_id
      )
    )
    from tradesperson_profiles as holder where holder.user_id = ${tradespersonId}
  )`;
}
