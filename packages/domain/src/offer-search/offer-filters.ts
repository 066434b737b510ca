import { z } from 'zod';
import { withErrorCode } from '../errors/field-errors.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localityIdSchema } from '../localities/locality-schemas.ts';
import { checkRadiusFilter, radiusFilterSchema, radiusKmSchema } from '../localities/radius-filter.ts';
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

const tradesSchema = z.array(tradeSchema).max(TRADES.length);
const contractFormsSchema = z.array(contractFormSchema).max(contractFormSchema.options.length);
const minHourlyPaySchema = z.int().min(0).max(MAX_AMOUNT);

const filterFieldsSchema = z
  .object({
    searchText: createTextSchema(0),
    trade: tradesSchema,
    localityId: localityIdSchema,
    radiusKm: radiusKmSchema,
    country: countrySchema,
    region: regionSchema,
    city: createTextSchema(0),
    type: offerTypeSchema,
    minHourlyPay: minHourlyPaySchema,
    currency: currencySchema,
    payBasis: payBasisSchema,
    contractForm: contractFormsSchema,
    withAccommodation: z.boolean(),
    excludedLanguage: languageSchema,
    companyId: idSchema,
  })
  .partial();

/** The filters of the offer list and of a job alert. An empty list, blank text and `false` filter nothing. */
export type OfferFilters = z.infer<typeof filterFieldsSchema>;

const checkPayFilter = z.refine<OfferFilters>(
  (filters) => filters.minHourlyPay === undefined || filters.currency !== undefined,
  withErrorCode('required', 'currency'),
);

export const offerFiltersSchema = filterFieldsSchema.check(checkRadiusFilter, checkPayFilter);

export const offerSearchQuerySchema = filterFieldsSchema
  .extend({
    ...pageQuerySchema.shape,
    ...radiusFilterSchema.shape,
    trade: acceptSingleValue(tradesSchema),
    contractForm: acceptSingleValue(contractFormsSchema),
    minHourlyPay: acceptNumericText(minHourlyPaySchema),
    withAccommodation: acceptBooleanText(z.boolean()),
  })
  .partial()
  .check(checkRadiusFilter, checkPayFilter);
export type OfferSearchQuery = z.infer<typeof offerSearchQuerySchema>;

function isEmptyFilter(value: unknown): boolean {
  return value === undefined || value === '' || value === false || (Array.isArray(value) && value.length === 0);
}

export function removeEmptyFilters(filters: OfferFilters): OfferFilters {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => !isEmptyFilter(value)));
}
