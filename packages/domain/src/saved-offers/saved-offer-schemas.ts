import { z } from 'zod';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { offerSummarySchema } from '../offers/offer-schemas.ts';

export const savedOfferParamsSchema = z.object({ offerId: idSchema });

export const savedOfferSchema = offerSummarySchema.extend({ savedAt: timestampSchema });
export type SavedOffer = z.infer<typeof savedOfferSchema>;
