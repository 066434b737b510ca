import { z } from 'zod';
import { idSchema } from '../ids/id-schemas.ts';
import { offerTypeSchema } from '../offers/offer-schemas.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';
import { regionSchema } from '../regions/regions.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { TRADES, tradeSchema } from '../trades/trades.ts';

const offerFiltersSchema = z
  .object({
    trade: z.array(tradeSchema).max(TRADES.length),
    region: regionSchema,
    city: createTextSchema(0),
    type: offerTypeSchema,
    companyId: idSchema,
  })
  .partial();
export type OfferFilters = z.infer<typeof offerFiltersSchema>;

/** A repeatable query parameter that occurs once is parsed as a string. */
function wrapSingleValue(value: unknown): unknown {
  return typeof value === 'string' ? [value] : value;
}

export const offerSearchQuerySchema = offerFiltersSchema.extend({
  ...pageQuerySchema.shape,
  trade: z.preprocess(wrapSingleValue, offerFiltersSchema.shape.trade).optional(),
});
export type OfferSearchQuery = z.infer<typeof offerSearchQuerySchema>;
