import { z } from 'zod';
import { candidateSummarySchema } from '../candidates/candidate-schemas.ts';
import { companyContactSchema } from '../companies/company-schemas.ts';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { offerSummarySchema } from '../offers/offer-schemas.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';
import { createNullableTextSchema } from '../text/text-schemas.ts';
import { applicationStatusSchema } from './application-status.ts';

export const MAX_COVER_NOTE_LENGTH = 1000;

export const applicationInputSchema = z.object({
  offerId: idSchema,
  coverNote: createNullableTextSchema(MAX_COVER_NOTE_LENGTH).default(null),
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

export const statusUpdateSchema = z.object({ status: applicationStatusSchema });
export type StatusUpdate = z.infer<typeof statusUpdateSchema>;

export const applicationQuerySchema = pageQuerySchema.extend({ status: applicationStatusSchema.optional() });
export type ApplicationQuery = z.infer<typeof applicationQuerySchema>;

export const applicationSummarySchema = z.object({
  id: idSchema,
  offerId: idSchema,
  tradespersonId: idSchema,
  status: applicationStatusSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  offer: offerSummarySchema.pick({ id: true, title: true, city: true, status: true, company: true }),
  /** `null` once the tradesperson has deleted the account. */
  applicantName: z.string().nullable(),
  /** `null` for the tradesperson, and for a company whose access to the profile has ended. */
  candidate: candidateSummarySchema.nullable(),
});
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

const applicationEventSchema = z.object({
  fromStatus: applicationStatusSchema.nullable(),
  toStatus: applicationStatusSchema,
  createdAt: timestampSchema,
});

export const applicationSchema = applicationSummarySchema.extend({
  coverNote: z.string().nullable(),
  companyContact: companyContactSchema.nullable(),
  /** Oldest first. */
  events: z.array(applicationEventSchema),
});
export type Application = z.infer<typeof applicationSchema>;
