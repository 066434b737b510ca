import { z } from 'zod';
import { companySummarySchema } from '../companies/company-schemas.ts';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';

export const PROFILE_VIEW_RETENTION = { days: 90 };

const viewedResourceSchema = z.enum(['profile', 'cv', 'document']);
export type ViewedResource = z.infer<typeof viewedResourceSchema>;

export const profileViewSchema = z.object({
  id: idSchema,
  company: companySummarySchema,
  resource: viewedResourceSchema,
  documentId: idSchema.nullable(),
  /** `null` once the document is deleted. */
  documentTitle: z.string().nullable(),
  viewedAt: timestampSchema,
});
export type ProfileView = z.infer<typeof profileViewSchema>;
