import { z } from 'zod';
import { idSchema } from '../ids/id-schemas.ts';
import { localeSchema } from '../locales/locales.ts';
import { emailSchema } from '../sign-in/sign-in-schemas.ts';
import { createNullableTextSchema } from '../text/text-schemas.ts';
import { reportReasonSchema } from './report-reasons.ts';

const MAX_REPORT_DETAILS_LENGTH = 2000;

export const reportTargetSchema = z.object({
  targetType: z.enum(['offer', 'company', 'candidate', 'message']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportTargetType = ReportTarget['targetType'];

/** Blank text becomes `null`. */
const nullableEmailSchema = z
  .string()
  .trim()
  .nullable()
  .overwrite((text) => (text === '' ? null : text))
  .pipe(emailSchema.nullable());

export const reportInputSchema = reportTargetSchema.extend({
  reason: reportReasonSchema,
  details: createNullableTextSchema(MAX_REPORT_DETAILS_LENGTH).default(null),
  goodFaithConfirmed: z.boolean().default(false),
  // These three describe a visitor. A signed-in reporter's account takes their place.
  reporterName: createNullableTextSchema().default(null),
  reporterEmail: nullableEmailSchema.default(null),
  locale: localeSchema.default('en'),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

/** Has no `createdAt`, which would reveal to anyone that `reporterEmail` has already sent the same report. */
export const reportSchema = reportTargetSchema.extend({
  id: idSchema,
  reason: reportReasonSchema,
  details: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;
