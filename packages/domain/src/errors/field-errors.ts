import { z } from 'zod';

const fieldErrorCodeSchema = z.enum([
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_many',
  'too_small',
  'too_large',
  'invalid_character',
  'invalid_email',
  'invalid_phone',
  'missing_calling_code',
  'invalid_tax_id',
  'date_in_past',
  'date_in_future',
  'end_before_start',
  'invalid_amount',
  'ambiguous_amount',
  'max_below_min',
  'pay_required',
  'unknown_locality',
  'empty_file',
  'damaged_file',
  'too_many_pixels',
  'cv_missing',
]);
export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;

export const fieldErrorSchema = z.object({
  /** The field's keys, joined with dots: `pay.minAmount`. */
  path: z.string(),
  code: fieldErrorCodeSchema,
  /** The bound that the value violates, for the `too_*` codes. */
  limit: z.number().optional(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** Returns options for `refine` that report `code`, at `path` if the refinement checks a whole object. */
export function withErrorCode(code: FieldErrorCode, path?: string): { params: object; path?: string[] } {
  return { params: { code }, path: path?.split('.') };
}

export function toFieldError(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): FieldError {
  return { path: issue.path?.join('.') ?? '', ...classifyIssue(issue) };
}

/** `issue.input` tells an empty field from a wrong one; `safeParse` includes it with `reportInput: true`. */
function classifyIssue(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): Omit<FieldError, 'path'> {
  if (issue.code === 'custom') {
    return { code: fieldErrorCodeSchema.catch('invalid').parse(issue.params?.code) };
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return { code: 'required' };
    return { code: issue.origin === 'string' ? 'too_short' : 'too_small', limit: Number(issue.minimum) };
  }
  if (issue.code === 'too_big') {
    if (issue.origin === 'array') return { code: 'too_many', limit: Number(issue.maximum) };
    return { code: issue.origin === 'string' ? 'too_long' : 'too_large', limit: Number(issue.maximum) };
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return { code: 'invalid_email' };
  }
  return { code: 'invalid' };
}
