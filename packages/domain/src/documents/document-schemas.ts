import { z } from 'zod';
import { dateSchema, timestampSchema } from '../dates/dates.ts';
import { mimeTypeSchema } from '../files/file-schemas.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';

export const MAX_DOCUMENT_COUNT = 20;

export const documentKindSchema = z.enum(['certificate', 'licence', 'diploma', 'other']);
export type DocumentKind = z.infer<typeof documentKindSchema>;

export const documentInputSchema = z.object({
  kind: documentKindSchema,
  title: createTextSchema(),
  validUntil: dateSchema.nullable(),
  /** Limits the document to the companies that the tradesperson has applied to. */
  requiresApplication: z.boolean(),
});
export type DocumentInput = z.infer<typeof documentInputSchema>;

export const documentUpdateSchema = documentInputSchema.partial();
export type DocumentUpdate = z.infer<typeof documentUpdateSchema>;

/** The multipart fields of an upload, which are all text. */
export const documentUploadFieldsSchema = documentInputSchema.extend({
  id: idSchema.optional(),
  validUntil: dateSchema.optional(),
  requiresApplication: z.stringbool().default(false),
});
export type DocumentUploadFields = z.infer<typeof documentUploadFieldsSchema>;

export const documentSchema = documentInputSchema.extend({
  id: idSchema,
  title: z.string(),
  mimeType: mimeTypeSchema,
  sizeBytes: z.number(),
  /** A signed link to a copy of an image that is too small to read; `null` for a PDF. */
  thumbnailUrl: z.string().nullable(),
  uploadedAt: timestampSchema,
});
export type Document = z.infer<typeof documentSchema>;
