import { z } from 'zod';
import { profileSchema } from '../profiles/profile-schemas.ts';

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

export const candidateSchema = candidateSummarySchema.extend({
  skills: z.array(z.string()),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;
