import { z } from 'zod';
import { documentSchema } from '../documents/document-schemas.ts';
import { educationEntrySchema, experienceEntrySchema } from '../entries/entry-schemas.ts';
import { profileSchema } from '../profiles/profile-schemas.ts';
import { qualificationSchema } from '../qualifications/qualification-schemas.ts';
import { cvFileSchema } from './cv-file-schemas.ts';

/** Exactly what a CV shows: a change to any of these fields makes the stored PDF outdated. */
export const cvContentSchema = profileSchema
  .pick({
    displayName: true,
    headline: true,
    trades: true,
    skills: true,
    region: true,
    city: true,
    availability: true,
    availableFrom: true,
    phone: true,
    languages: true,
  })
  .extend({
    email: z.string().nullable(),
    experienceEntries: z.array(experienceEntrySchema.omit({ id: true })),
    educationEntries: z.array(educationEntrySchema.omit({ id: true })),
    qualifications: z.array(qualificationSchema.omit({ documentId: true })),
    documents: z.array(documentSchema.pick({ kind: true, title: true })),
  });
export type CvContent = z.infer<typeof cvContentSchema>;

export const ownCvSchema = z.object({
  content: cvContentSchema,
  contentHash: z.string(),
  file: cvFileSchema.extend({ isOutdated: z.boolean() }).nullable(),
});
export type OwnCv = z.infer<typeof ownCvSchema>;
