import { z } from 'zod';
import { applicationStatusSchema } from '../applications/application-status.ts';
import { companySummarySchema } from '../companies/company-schemas.ts';
import { dateSchema, timestampSchema } from '../dates/dates.ts';
import { withErrorCode } from '../errors/field-errors.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localityIdSchema } from '../localities/locality-schemas.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';
import { languageSkillsSchema } from '../qualifications/languages.ts';
import { requiredQualificationsSchema } from '../qualifications/qualification-schemas.ts';
import { requirementMatchSchema } from '../qualifications/requirement-match.ts';
import { regionSchema } from '../regions/regions.ts';
import { createNullableTextSchema, createTextSchema } from '../text/text-schemas.ts';
import { tradeSchema } from '../trades/trades.ts';
import { type Pay, paySchema } from './pay.ts';
import { accommodationSchema, workConditionsSchema } from './work-conditions.ts';

export const offerTypeSchema = z.enum(['job', 'contract']);
export type OfferType = z.infer<typeof offerTypeSchema>;

export const offerStatusSchema = z.enum(['open', 'closed']);
export type OfferStatus = z.infer<typeof offerStatusSchema>;

/** Austria's Gleichbehandlungsgesetz, § 9, requires a job advertisement to state the gross pay per period. */
export function isPayRequired({ type, region }: { type: OfferType; region: string }): boolean {
  return type === 'job' && region.startsWith('AT-');
}

export function hasRequiredPay(offer: { type: OfferType; region: string; pay: Pay | null }): boolean {
  return !isPayRequired(offer) || (offer.pay?.basis === 'gross' && offer.pay.period !== 'project');
}

export const offerInputSchema = z
  .object({
    title: createTextSchema(5, 120),
    trade: tradeSchema,
    type: offerTypeSchema,
    description: createTextSchema(1, 5000),
    requirements: createTextSchema(0, 2000).default(''),
    region: regionSchema,
    city: createTextSchema(),
    localityId: localityIdSchema.nullable().default(null),
    payText: createNullableTextSchema(80).default(null),
    startDate: dateSchema.nullable().default(null),
    pay: paySchema.nullable().default(null),
    workConditions: workConditionsSchema.prefault({}),
    requiredQualifications: requiredQualificationsSchema.default([]),
    requiredLanguages: languageSkillsSchema.default([]),
  })
  .refine(hasRequiredPay, withErrorCode('pay_required', 'pay'));
export type OfferInput = z.infer<typeof offerInputSchema>;

export const newOfferSchema = offerInputSchema.safeExtend({ id: idSchema.optional() });
export type NewOffer = z.infer<typeof newOfferSchema>;

export const closeOptionsSchema = z.object({ rejectWaiting: z.boolean().default(false) });
export type CloseOptions = z.infer<typeof closeOptionsSchema>;

export const offerSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  trade: z.string(),
  type: offerTypeSchema,
  region: z.string(),
  city: z.string(),
  pay: paySchema.nullable(),
  payText: z.string().nullable(),
  accommodation: accommodationSchema.nullable(),
  status: offerStatusSchema,
  publishedAt: timestampSchema,
  company: companySummarySchema,
  isSaved: z.boolean(),
  /** `null` unless the caller is a tradesperson. */
  requirementMatch: requirementMatchSchema.nullable(),
  /** From the locality of a search by radius. */
  distanceKm: z.number().nullable(),
});
export type OfferSummary = z.infer<typeof offerSummarySchema>;

export const offerSchema = offerSummarySchema.extend({
  description: z.string(),
  requirements: z.string(),
  startDate: dateSchema.nullable(),
  localityId: z.number().nullable(),
  workConditions: workConditionsSchema,
  requiredQualifications: z.array(z.string()),
  requiredLanguages: languageSkillsSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
  expiresAt: timestampSchema,
  /** Only its company sees an offer that an operator has removed. */
  removedAt: timestampSchema.nullable(),
  /** The caller's application to this offer. */
  application: z.object({ id: idSchema, status: applicationStatusSchema }).nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const ownOfferQuerySchema = pageQuerySchema.extend({ status: offerStatusSchema.optional() });
export type OwnOfferQuery = z.infer<typeof ownOfferQuerySchema>;

export const ownOfferSummarySchema = offerSummarySchema.extend({
  ...offerSchema.pick({ expiresAt: true, removedAt: true }).shape,
  applicantCount: z.number(),
});
export type OwnOfferSummary = z.infer<typeof ownOfferSummarySchema>;
