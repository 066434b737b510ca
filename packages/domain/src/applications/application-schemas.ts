import { z } from 'zod';
import { candidateSummarySchema } from '../candidates/candidate-schemas.ts';
import { companyContactSchema } from '../companies/company-schemas.ts';
import { cvFileSchema } from '../cv/cv-file-schemas.ts';
import { timestampSchema } from '../dates/dates.ts';
import { withErrorCode } from '../errors/field-errors.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localeSchema } from '../locales/locales.ts';
import { threadStatusSchema } from '../messages/message-schemas.ts';
import { offerSummarySchema } from '../offers/offer-schemas.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';
import { requirementMatchSchema } from '../qualifications/requirement-match.ts';
import { createNullableTextSchema } from '../text/text-schemas.ts';
import { applicationStatusSchema, rejectionReasonSchema } from './application-status.ts';

export const MAX_COVER_NOTE_LENGTH = 1000;
export const MAX_BULK_APPLICATION_COUNT = 100;
const MAX_NOTE_LENGTH = 2000;

export const applicationInputSchema = z.object({
  offerId: idSchema,
  coverNote: createNullableTextSchema(MAX_COVER_NOTE_LENGTH).default(null),
  attachCv: z.boolean().default(false),
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

export const statusUpdateSchema = z
  .object({ status: applicationStatusSchema, rejectionReason: rejectionReasonSchema.nullish() })
  .refine(
    ({ status, rejectionReason }) => status === 'rejected' || !rejectionReason,
    withErrorCode('invalid', 'rejectionReason'),
  );
export type StatusUpdate = z.infer<typeof statusUpdateSchema>;

export const bulkStatusUpdateSchema = statusUpdateSchema.safeExtend({
  status: applicationStatusSchema.extract(['shortlisted', 'rejected']),
  applicationIds: z.array(idSchema).min(1).max(MAX_BULK_APPLICATION_COUNT),
});
export type BulkStatusUpdate = z.infer<typeof bulkStatusUpdateSchema>;

/** The status of each application after the request. One that could not change has another status than requested. */
export const bulkStatusResultSchema = z.object({
  items: z.array(z.object({ id: idSchema, status: applicationStatusSchema })),
});
export type BulkStatusResult = z.infer<typeof bulkStatusResultSchema>;

/** Blank `text` deletes the note. */
export const noteInputSchema = z.object({ text: createNullableTextSchema(MAX_NOTE_LENGTH) });
export type NoteInput = z.infer<typeof noteInputSchema>;

export const applicationQuerySchema = pageQuerySchema.extend({ status: applicationStatusSchema.optional() });
export type ApplicationQuery = z.infer<typeof applicationQuerySchema>;

export const applicationCountsSchema = z.record(applicationStatusSchema, z.number());
export type ApplicationCounts = z.infer<typeof applicationCountsSchema>;

/** What an application or an invitation shows of its offer. */
export const offerReferenceSchema = offerSummarySchema
  .pick({ id: true, title: true, trade: true, region: true, city: true, status: true, company: true })
  .extend({ isRemoved: z.boolean() });
export type OfferReference = z.infer<typeof offerReferenceSchema>;

export const applicationSummarySchema = z.object({
  id: idSchema,
  offerId: idSchema,
  tradespersonId: idSchema,
  status: applicationStatusSchema,
  rejectionReason: rejectionReasonSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The time at which the company first opened the application. */
  openedAt: timestampSchema.nullable(),
  unreadMessageCount: z.number(),
  offer: offerReferenceSchema,
  /** `null` once the tradesperson has deleted the account. */
  applicantName: z.string().nullable(),
  /** `null` for the tradesperson, and for a company whose access to the profile has ended. */
  candidate: candidateSummarySchema.nullable(),
  /** `null` whenever `candidate` is. */
  requirementMatch: requirementMatchSchema.nullable(),
  /** The company's private note; always `null` for the tradesperson. */
  note: z.string().nullable(),
});
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

const applicationEventSchema = z.object({
  fromStatus: applicationStatusSchema.nullable(),
  toStatus: applicationStatusSchema,
  createdAt: timestampSchema,
});

export const applicationSchema = applicationSummarySchema.extend({
  coverNote: z.string().nullable(),
  attachedCv: cvFileSchema.nullable(),
  companyContact: companyContactSchema.nullable(),
  threadStatus: threadStatusSchema,
  /** The language in which the other party reads templates. */
  otherPartyLocale: localeSchema,
  /** Oldest first. */
  events: z.array(applicationEventSchema),
});
export type Application = z.infer<typeof applicationSchema>;
