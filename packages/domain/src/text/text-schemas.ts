import { z } from 'zod';
import { withErrorCode } from '../errors/field-errors.ts';

/** The limit of any text that has no other stated length. */
export const DEFAULT_MAX_TEXT_LENGTH = 120;

/** PostgreSQL stores neither a NUL character nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Text that a user types. `minLength` and `maxLength` apply after trimming. */
export function createTextSchema(minLength = 1, maxLength = DEFAULT_MAX_TEXT_LENGTH): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength).refine(isStorableText, withErrorCode('invalid_character'));
}

/** Optional text that a user types: blank text becomes `null`. */
export function createNullableTextSchema(maxLength = DEFAULT_MAX_TEXT_LENGTH): z.ZodType<string | null, string | null> {
  return createTextSchema(0, maxLength)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));
}
