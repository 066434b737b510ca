import { z } from 'zod';
import { timestampSchema } from '../dates/dates.ts';

export const MAX_FILE_MEBIBYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEBIBYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 50;

export const mimeTypeSchema = z.enum(['application/pdf', 'image/jpeg', 'image/png']);
export type MimeType = z.infer<typeof mimeTypeSchema>;

export const downloadLinkSchema = z.object({
  /** Absolute, and needs no bearer token. */
  url: z.string(),
  expiresAt: timestampSchema,
  fileName: z.string(),
  mimeType: mimeTypeSchema,
});
export type DownloadLink = z.infer<typeof downloadLinkSchema>;
