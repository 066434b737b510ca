import { z } from 'zod';
import { LANGUAGE_TAGS, type Locale } from '../locales/locales.ts';
import { getRegionCountry } from '../regions/regions.ts';

export const MINOR_UNITS_PER_UNIT = 100;
export const MAX_AMOUNT = 10_000_000 * MINOR_UNITS_PER_UNIT;

/** An amount in minor units: grosze or cents. */
export const amountSchema = z.int().min(1).max(MAX_AMOUNT);

export const currencySchema = z.enum(['PLN', 'EUR']);
export type Currency = z.infer<typeof currencySchema>;

export const moneySchema = z.object({ amount: amountSchema, currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

export const CURRENCY_SYMBOLS: Record<Currency, string> = { PLN: 'zł', EUR: '€' };

export function getRegionCurrency(regionCode: string): Currency {
  return getRegionCountry(regionCode) === 'PL' ? 'PLN' : 'EUR';
}

/** Formats `amount` without a currency, and without decimals if it is whole: "8.500", "32,50". */
export function formatAmount(amount: number, locale: Locale): string {
  const minimumFractionDigits = amount % MINOR_UNITS_PER_UNIT === 0 ? 0 : 2;
  return (amount / MINOR_UNITS_PER_UNIT).toLocaleString(LANGUAGE_TAGS[locale], { minimumFractionDigits });
}

/** Adds the symbol to a formatted amount or range. Hermes has no `Intl.NumberFormat.formatRange` to do so. */
export function addCurrencySymbol(amountText: string, currency: Currency, locale: Locale): string {
  const symbol = CURRENCY_SYMBOLS[currency];
  return locale === 'en' && currency === 'EUR' ? `${symbol}${amountText}` : `${amountText}\u00a0${symbol}`;
}

export function formatMoney({ amount, currency }: Money, locale: Locale): string {
  return addCurrencySymbol(formatAmount(amount, locale), currency, locale);
}
