import type { FieldError } from '@fach/domain/errors/field-errors';
import type { ProblemDetails } from '@fach/domain/errors/problem-details';
import type { Locale } from '@fach/domain/locales/locales';
import { PAGE_TEXTS } from './page-texts.ts';

export function getProblemMessage({ code, status, retryAfterSeconds = 0 }: ProblemDetails, locale: Locale): string {
  const texts = PAGE_TEXTS[locale];
  switch (code) {
    case 'not_found':
      return texts.notFound;
    case 'forbidden':
      return texts.forbidden;
    case 'invalid_code':
      return texts.invalidCode;
    case 'rate_limited':
      return texts.rateLimited(Math.ceil(retryAfterSeconds / 60));
    case 'mail_unavailable':
      return texts.mailUnavailable;
    default:
      return status < 500 ? texts.invalidInput : texts.serverError;
  }
}

export function getFieldErrorMessage({ code, limit = 0 }: FieldError, locale: Locale): string {
  const texts = PAGE_TEXTS[locale];
  switch (code) {
    case 'required':
      return texts.required;
    case 'invalid_email':
      return texts.invalidEmail;
    case 'too_short':
      return texts.tooShort(limit);
    case 'too_long':
      return texts.tooLong(limit);
    default:
      return texts.invalid;
  }
}
