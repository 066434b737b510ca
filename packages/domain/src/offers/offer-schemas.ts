import { z } from 'zod';
import { applicationStatusSchema } from '../applications/application-status.ts';
import { companySummarySchema } from '../companies/company-schemas.ts';
import { dateSchema, timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';
import { regionSchema } from '../regions/regions.ts';
import { createNullableTextSchema, createTextSchema } from '../text/text-schemas.ts';
import { tradeSchema } from '../trades/trades.ts';

export const offerTypeSchema = z.enum(['job', 'contract']);
export type OfferType = z.infer<typeof offerTypeSchema>;

export const offerStatusSchema = z.enum(['open', 'closed']);
export type OfferStatus = z.infer<typeof offerStatusSchema>;

export const offerInputSchema = z.object({
  title: createTextSchema(5, 120),
  trade: tradeSchema,
  type: offerTypeSchema,
  description: createTextSchema(1, 5000),
  requirements: createTextSchema(0, 2000).default(''),
  region: regionSchema,
  city: createTextSchema(),
  payText: createNullableTextSchema(80).default(null),
  startDate: dateSchema.nullable().default(null),
});
export type OfferInput = z.infer<typeof offerInputSchema>;

export const newOfferSchema = offerInputSchema.safeExtend({ id: idSchema.optional() });
export type NewOffer = z.infer<typeof newOfferSchema>;

export const offerSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  trade: z.string(),
  type: offerTypeSchema,
  region: z.string(),
  city: z.string(),
  payText: z.string().nullable(),
  status: offerStatusSchema,
  publishedAt: timestampSchema,
  company: companySummarySchema,
});
export type OfferSummary = z.infer<typeof offerSummarySchema>;

export const offerSchema = offerSummarySchema.extend({
  description: z.string(),
  requirements: z.string(),
  startDate: dateSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
  /** The caller's application to this offer. */
  application: z.object({ id: idSchema, status: applicationStatusSchema }).nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const ownOfferQuerySchema = pageQuerySchema.extend({ status: offerStatusSchema.optional() });
export type OwnOfferQuery = z.infer<typeof ownOfferQuerySchema>;

export const ownOfferSummarySchema = offerSummarySchema.extend({ applicantCount: z.number() });
export type OwnOfferSummary = z.infer<typeof ownOfferSummarySchema>;
