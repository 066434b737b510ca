import { z } from 'zod';
import { cvFileSchema } from '../cv/cv-file-schemas.ts';
import { documentSchema } from '../documents/document-schemas.ts';
import { educationEntrySchema, experienceEntrySchema } from '../entries/entry-schemas.ts';
import { profileSchema } from '../profiles/profile-schemas.ts';
import { qualificationSchema } from '../qualifications/qualification-schemas.ts';

export const candidateSummarySchema = profileSchema
  .pick({
    id: true,
    displayName: true,
    headline: true,
    trades: true,
    region: true,
    city: true,
    availability: true,
    availableFrom: true,
  })
  .extend({
    /** Completed years in the experience entries; overlapping entries count once. */
    experienceYears: z.number(),
    isSaved: z.boolean(),
  });
export type CandidateSummary = z.infer<typeof candidateSummarySchema>;

export const candidateListItemSchema = candidateSummarySchema.extend({
  /** From the locality of the radius filter; `null` without that filter. */
  distanceKm: z.number().nullable(),
  /** How the candidate satisfies the qualification filter; `null` without that filter. */
  qualificationStatus: z.enum(['met', 'comparable']).nullable(),
});
export type CandidateListItem = z.infer<typeof candidateListItemSchema>;

export const candidateSchema = candidateSummarySchema.extend({
  ...profileSchema.pick({ skills: true, phone: true, languages: true, workCountries: true }).shape,
  email: z.string().nullable(),
  experienceEntries: z.array(experienceEntrySchema),
  educationEntries: z.array(educationEntrySchema),
  qualifications: z.array(qualificationSchema),
  documents: z.array(documentSchema),
  cv: cvFileSchema.nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;
