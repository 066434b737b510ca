import type { Locale } from '@fach/domain/locales/locales';
import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { amountTextSchema, toAmountText } from '@fach/domain/offers/amount-text';
import { currencySchema } from '@fach/domain/offers/money';
import { offerTypeSchema } from '@fach/domain/offers/offer-schemas';
import { payBasisSchema } from '@fach/domain/offers/pay';
import { contractFormSchema } from '@fach/domain/offers/work-conditions';
import { languageSchema } from '@fach/domain/qualifications/languages';
import { countrySchema, regionSchema } from '@fach/domain/regions/regions';
import { createTextSchema } from '@fach/domain/text/text-schemas';
import { z } from 'zod';

/** An unset choice is null in a form, and undefined in the filters. */
function createChoiceSchema<Value>(schema: z.ZodType<Value, Value>): z.ZodType<Value | undefined, Value | null> {
  return schema.nullable().transform((value) => value ?? undefined);
}

/** The filters that the filter sheet edits. */
export const filterFormSchema = z
  .object({
    minHourlyPay: amountTextSchema,
    currency: currencySchema,
    payBasis: createChoiceSchema(payBasisSchema),
    withAccommodation: z.boolean(),
    excludedLanguage: createChoiceSchema(languageSchema),
    contractForm: z.array(contractFormSchema),
    type: createChoiceSchema(offerTypeSchema),
    country: createChoiceSchema(countrySchema),
    region: createChoiceSchema(regionSchema),
    city: createTextSchema(0),
  })
  .transform(({ minHourlyPay, currency, ...filters }): OfferFilters => ({
    ...filters,
    minHourlyPay: minHourlyPay ?? undefined,
    currency: minHourlyPay === null ? undefined : currency,
  }));
export type FilterFormValues = z.input<typeof filterFormSchema>;

export function toFilterFormValues(filters: OfferFilters, locale: Locale): FilterFormValues {
  return {
    minHourlyPay: toAmountText(filters.minHourlyPay, locale),
    currency: filters.currency ?? (locale === 'pl' ? 'PLN' : 'EUR'),
    payBasis: filters.payBasis ?? null,
    withAccommodation: filters.withAccommodation ?? false,
    excludedLanguage: filters.excludedLanguage ?? null,
    contractForm: filters.contractForm ?? [],
    type: filters.type ?? null,
    country: filters.country ?? null,
    region: filters.region ?? null,
    city: filters.city ?? '',
  };
}
