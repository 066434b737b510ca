import { z } from 'zod';
import { withErrorCode } from '../errors/field-errors.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { checkRadiusFilter, radiusFilterSchema } from '../localities/radius-filter.ts';
import { currencySchema, MAX_AMOUNT } from '../offers/money.ts';
import { offerTypeSchema } from '../offers/offer-schemas.ts';
import { payBasisSchema } from '../offers/pay.ts';
import { contractFormSchema } from '../offers/work-conditions.ts';
import { pageQuerySchema } from '../pagination/page-schemas.ts';
import { languageSchema } from '../qualifications/languages.ts';
import {
  acceptBooleanText,
  acceptNumericText,
  acceptSingleValue,
} from '../query-parameters/query-parameter-schemas.ts';
import { countrySchema, regionSchema } from '../regions/regions.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { TRADES, tradeSchema } from '../trades/trades.ts';

/** The filters of the offer list and of a job alert. An empty list, blank text and `false` filter nothing. */
export const offerFiltersSchema = z
  .object({
    searchText: createTextSchema(0),
    trade: acceptSingleValue(z.array(tradeSchema).max(TRADES.length)),
    ...radiusFilterSchema.shape,
    country: countrySchema,
    region: regionSchema,
    city: createTextSchema(0),
    type: offerTypeSchema,
    minHourlyPay: acceptNumericText(z.int().min(0).max(MAX_AMOUNT)),
    currency: currencySchema,
    payBasis: payBasisSchema,
    contractForm: acceptSingleValue(z.array(contractFormSchema).max(contractFormSchema.options.length)),
    withAccommodation: acceptBooleanText(z.boolean()),
    excludedLanguage: languageSchema,
    companyId: idSchema,
  })
  .partial()
  .check(checkRadiusFilter)
  .refine(
    (filters) => filters.minHourlyPay === undefined || filters.currency !== undefined,
    withErrorCode('required', 'currency'),
  );
export type OfferFilters = z.infer<typeof offerFiltersSchema>;

export const offerSearchQuerySchema = offerFiltersSchema.safeExtend(pageQuerySchema.shape);
export type OfferSearchQuery = z.infer<typeof offerSearchQuerySchema>;

function isEmptyFilter(value: unknown): boolean {
  return value === undefined || value === '' || value === false || (Array.isArray(value) && value.length === 0);
}

export function removeEmptyFilters(filters: OfferFilters): OfferFilters {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => !isEmptyFilter(value)));
}
