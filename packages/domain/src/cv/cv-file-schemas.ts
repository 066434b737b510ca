import { z } from 'zod';
import { timestampSchema } from '../dates/dates.ts';
import { localeSchema } from '../locales/locales.ts';

/** A stored PDF: a tradesperson's current CV, or the one attached to an application. */
export const cvFileSchema = z.object({ locale: localeSchema, generatedAt: timestampSchema });
export type CvFile = z.infer<typeof cvFileSchema>;

export const cvUploadFieldsSchema = z.object({
  locale: localeSchema,
  /** Identifies the content that the PDF was printed from. Defaults to the hash of the current content. */
  contentHash: z.hash('sha256').optional(),
});
export type CvUploadFields = z.infer<typeof cvUploadFieldsSchema>;
