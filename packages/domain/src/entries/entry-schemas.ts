import { z } from 'zod';
import { dateSchema } from '../dates/dates.ts';
import { withErrorCode } from '../errors/field-errors.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { tradeSchema } from '../trades/trades.ts';

export type EntryKind = 'experience' | 'education';

export const MAX_ENTRY_COUNTS: Record<EntryKind, number> = { experience: 50, education: 20 };

const periodSchema = z
  .object({
    startDate: dateSchema,
    /** `null` while the work or the education continues. */
    endDate: dateSchema.nullable().default(null),
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    withErrorCode('end_before_start', 'endDate'),
  );
export type Period = z.infer<typeof periodSchema>;

export const experienceInputSchema = periodSchema.safeExtend({
  role: createTextSchema(),
  employer: createTextSchema(),
  /** Tells a reader in another language what `role` means. */
  trade: tradeSchema.nullable().default(null),
  description: createTextSchema(0, 500).default(''),
});
export type ExperienceInput = z.infer<typeof experienceInputSchema>;

export const educationInputSchema = periodSchema.safeExtend({
  school: createTextSchema(),
  qualification: createTextSchema(),
});
export type EducationInput = z.infer<typeof educationInputSchema>;

const entrySchema = z.object({ id: idSchema, startDate: dateSchema, endDate: dateSchema.nullable() });
export type Entry = z.infer<typeof entrySchema>;

export const experienceEntrySchema = entrySchema.extend({
  role: z.string(),
  employer: z.string(),
  trade: z.string().nullable(),
  description: z.string(),
});
export type ExperienceEntry = z.infer<typeof experienceEntrySchema>;

export const educationEntrySchema = entrySchema.extend({ school: z.string(), qualification: z.string() });
export type EducationEntry = z.infer<typeof educationEntrySchema>;

export interface EntriesByKind {
  experience: ExperienceEntry;
  education: EducationEntry;
}
