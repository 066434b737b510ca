import { z } from 'zod';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localitySchema } from '../localities/locality-schemas.ts';
import { offerFiltersSchema } from '../offer-search/offer-filters.ts';

export const MAX_JOB_ALERT_COUNT = 20;

// A misspelt filter is rejected, because ignoring it would create an alert for more offers than the client asked for.
const jobAlertFiltersSchema = offerFiltersSchema.strict();

export const newJobAlertSchema = z.object({
  id: idSchema.optional(),
  filters: jobAlertFiltersSchema,
  active: z.boolean().default(true),
});
export type NewJobAlert = z.infer<typeof newJobAlertSchema>;

export const jobAlertUpdateSchema = z.object({ filters: jobAlertFiltersSchema, active: z.boolean() }).partial();
export type JobAlertUpdate = z.infer<typeof jobAlertUpdateSchema>;

export const jobAlertSchema = z.object({
  id: idSchema,
  filters: offerFiltersSchema,
  /** The locality of `filters.localityId`. */
  locality: localitySchema.nullable(),
  active: z.boolean(),
  createdAt: timestampSchema,
});
export type JobAlert = z.infer<typeof jobAlertSchema>;
