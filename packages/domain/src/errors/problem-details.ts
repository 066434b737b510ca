import { z } from 'zod';
import { fieldErrorSchema } from './field-errors.ts';

export const ERROR_STATUSES = {
  validation_failed: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  account_suspended: 403,
  not_found: 404,
  role_already_set: 409,
  already_applied: 409,
  already_invited: 409,
  offer_closed: 409,
  invalid_status_transition: 409,
  thread_closed: 409,
  limit_reached: 409,
  file_too_large: 413,
  body_too_large: 413,
  unsupported_file_type: 415,
  profile_incomplete: 422,
  app_update_required: 426,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
  storage_unavailable: 503,
  server_overloaded: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** RFC 9457 problem details. `detail` is technical English; clients translate `code`. */
export const problemDetailsSchema = z.object({
  status: z.number(),
  title: z.string(),
  detail: z.string(),
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  errors: z.array(fieldErrorSchema).optional(),
  missingFields: z.array(z.string()).optional(),
  /** The count or size that the request exceeds. */
  limit: z.number().optional(),
  retryAfterSeconds: z.number().optional(),
});
export type ProblemDetails = z.infer<typeof problemDetailsSchema>;
