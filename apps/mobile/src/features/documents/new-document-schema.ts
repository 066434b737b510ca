import { documentInputSchema } from '@fach/domain/documents/document-schemas';
import { z } from 'zod';

export const newDocumentSchema = documentInputSchema.extend({
  file: z.object({
    /** Generated for each picked file, so that uploading it again creates no second document. */
    documentId: z.string(),
    uri: z.string(),
    name: z.string().nullable(),
    mimeType: z.string().nullable(),
  }),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;
