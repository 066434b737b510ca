import { QUALIFICATION_DEFINITIONS } from '@fach/domain/qualifications/qualification-catalogue';
import { coversQualification, isComparableQualification } from '@fach/domain/qualifications/requirement-match';
import { type RawBuilder, sql } from 'kysely';

const CODES = QUALIFICATION_DEFINITIONS.map((definition) => definition.code);

/** Lists the codes whose holder has `requiredCode` as met or comparable. */
export function listAcceptedCodes(requiredCode: string): string[] {
  return CODES.filter(
    (code) => coversQualification(code, requiredCode) || isComparableQualification(code, requiredCode),
  );
}

function holdsAnyValidQualification(codes: string[], today: string): RawBuilder<boolean> {
  return sql`exists (
    select from qualifications
    where user_id = tradesperson_profiles.user_id
      and code = any(${codes})
      and (valid_until is null or valid_until >= ${today})
  )`;
}

/**
 * Whether `requiredCode` is met or comparable for a tradesperson.
 * The enclosing query must select from `tradespersonProfiles`.
 */
export function matchesQualificationFilter(requiredCode: string, today: string): RawBuilder<boolean> {
  return holdsAnyValidQualification(listAcceptedCodes(requiredCode), today);
}

/** Selects the status of `requiredCode` for a tradesperson who passes `matchesQualificationFilter`. */
export function selectQualificationStatus(requiredCode: string, today: string): RawBuilder<'met' | 'comparable'> {
  const coveringCodes = CODES.filter((code) => coversQualification(code, requiredCode));
  return sql`case when ${holdsAnyValidQualification(coveringCodes, today)} then 'met' else 'comparable' end`;
}
