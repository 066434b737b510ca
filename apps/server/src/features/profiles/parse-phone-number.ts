import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { createFieldError } from '../../http/api-error.ts';

/**
 * Returns `text` in E.164, or throws a field error at `path`. The calling code is never guessed:
 * most Polish mobile numbers are also valid German numbers.
 */
export function parsePhoneNumber(text: string, path: string): string {
  const internationalNumber = text.replace(/^\(?\s*(00|\+)/, '+');
  if (!internationalNumber.startsWith('+')) {
    throw createFieldError(path, 'missing_calling_code');
  }
  const phoneNumber = parsePhoneNumberFromString(internationalNumber, { extract: false });
  if (!phoneNumber?.isValid() || phoneNumber.ext) {
    throw createFieldError(path, 'invalid_phone');
  }
  return phoneNumber.number;
}
