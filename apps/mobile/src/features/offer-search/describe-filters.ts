import type { Locale } from '@fach/domain/locales/locales';
import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { formatPayRate, getPayBasisLabel } from '@fach/domain/offers/pay-formats';
import { getContractFormLabel } from '@fach/domain/offers/work-condition-formats';
import { type ContractForm, contractFormSchema } from '@fach/domain/offers/work-conditions';
import { getLanguageLabel } from '@fach/domain/qualifications/languages';
import { getCountryLabel, getRegionLabel } from '@fach/domain/regions/regions';
import type { TFunction } from 'i18next';

export const NON_AGENCY_CONTRACT_FORMS: ContractForm[] = contractFormSchema.exclude(['agency']).options;

export function isNoAgenciesFilter(contractForms: ContractForm[]): boolean {
  return !contractForms.includes('agency') && NON_AGENCY_CONTRACT_FORMS.every((form) => contractForms.includes(form));
}

/** Returns "from €20/hour gross", or an empty string without a pay filter. */
export function describePayFilter(
  { minHourlyPay, currency, payBasis }: OfferFilters,
  t: TFunction,
  locale: Locale,
): string {
  const amountText =
    minHourlyPay !== undefined && currency
      ? t('offerSearch.payFrom', {
          rate: formatPayRate({ minAmount: minHourlyPay, maxAmount: null, currency, period: 'hour' }, locale),
        })
      : currency;
  return [amountText, payBasis && getPayBasisLabel(payBasis, locale)].filter(Boolean).join(' ');
}

function describeContractForms(contractForms: ContractForm[], t: TFunction, locale: Locale): string {
  return isNoAgenciesFilter(contractForms)
    ? t('offerSearch.noAgencies')
    : contractForms.map((form) => getContractFormLabel(form, locale)).join(', ');
}

function describeExcludedLanguage(language: string, t: TFunction, locale: Locale): string {
  return language === 'de'
    ? t('offerSearch.noGerman')
    : t('offerSearch.noLanguage', { language: getLanguageLabel(language, locale) });
}

/** Describes each filter that is set, except the keywords, the trades, the search area and the pay. */
export function describeOtherFilters(
  filters: OfferFilters,
  t: TFunction,
  locale: Locale,
): { name: string; label: string }[] {
  const { country, region, city, type, contractForm, withAccommodation, excludedLanguage, companyId } = filters;
  const labels: Partial<Record<keyof OfferFilters, string | false>> = {
    city,
    region: region && getRegionLabel(region, locale),
    country: country && getCountryLabel(country, locale),
    type: type && t(`offers.types.${type}`),
    contractForm: contractForm && describeContractForms(contractForm, t, locale),
    withAccommodation: withAccommodation && t('offerSearch.withAccommodation'),
    excludedLanguage: excludedLanguage && describeExcludedLanguage(excludedLanguage, t, locale),
    companyId: companyId && t('offerSearch.oneCompany'),
  };
  return Object.entries(labels).flatMap(([name, label]) => (label ? [{ name, label }] : []));
}
