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

/** Lists the codes whose holder has `requiredCode` as met. */
export function listCoveringCodes(requiredCode: string): string[] {
  return CODES.filter((code) => coversQualification(code, requiredCode));
}

/** Whether a tradesperson holds one of `codes`. The enclosing query must select from `tradespersonProfiles`. */
export function holdsValidQualification(codes: string[], today: string): RawBuilder<boolean> {
  return sql`exists (
    select from qualifications
    where user_id = tradesperson_profiles.user_id
      and code = any(${codes})
      and (valid_until is null or valid_until >= ${today})
  )`;
}
