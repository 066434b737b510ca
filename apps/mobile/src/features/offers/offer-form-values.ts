import type { CompanyProfile } from '@fach/domain/companies/company-schemas';
import { LANGUAGE_TAGS, type Locale } from '@fach/domain/locales/locales';
import { toAmountText } from '@fach/domain/offers/amount-text';
import { type Currency, getRegionCurrency, type Money } from '@fach/domain/offers/money';
import type { OfferInput } from '@fach/domain/offers/offer-schemas';
import { workConditionsSchema } from '@fach/domain/offers/work-conditions';
import type { DefaultValues } from 'react-hook-form';
import type { OfferFormValues } from './offer-form-schema.ts';
import { toPayFormValues } from './pay-form-schema.ts';

/** A new offer has no `requiredLanguages` until the company answers. */
export type InitialOffer = Omit<OfferInput, 'requiredLanguages'> & Partial<OfferInput>;

export function createBlankOffer({ region, city, localityId }: CompanyProfile): InitialOffer {
  return {
    title: '',
    trade: '',
    type: 'job',
    description: '',
    requirements: '',
    region,
    city,
    localityId,
    startDate: null,
    pay: null,
    payText: '',
    workConditions: workConditionsSchema.parse({}),
    requiredQualifications: [],
  };
}

/** The inverse of `offerFormSchema`. */
export function toOfferFormValues(offer: InitialOffer, locale: Locale): DefaultValues<OfferFormValues> {
  const { pay, workConditions } = offer;
  const { weeklyHours, dailyAllowance, accommodationMonthlyCost, rotation } = workConditions;
  const defaultCurrency = pay?.currency ?? getRegionCurrency(offer.region);

  function toMoneyValues(money: Money | null): { amount: string; currency: Currency } {
    return { amount: toAmountText(money?.amount, locale), currency: money?.currency ?? defaultCurrency };
  }

  return {
    ...offer,
    pay: toPayFormValues(pay, defaultCurrency, locale),
    workConditions: {
      ...workConditions,
      weeklyHours: weeklyHours?.toLocaleString(LANGUAGE_TAGS[locale]) ?? '',
      dailyAllowance: toMoneyValues(dailyAllowance),
      accommodationMonthlyCost: toMoneyValues(accommodationMonthlyCost),
      rotation: { workWeeks: rotation?.workWeeks.toString() ?? '', homeWeeks: rotation?.homeWeeks.toString() ?? '' },
    },
  };
}
