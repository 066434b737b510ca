import type { Locale, LocalizedText } from '../locales/locales.ts';
import { addCurrencySymbol, formatAmount } from './money.ts';
import type { Pay, PayBasis, PayPeriod } from './pay.ts';

const PERIOD_SUFFIXES: Record<PayPeriod, LocalizedText> = {
  hour: { pl: '/godz.', de: '/Std.', en: '/hour' },
  day: { pl: '/dzień', de: '/Tag', en: '/day' },
  month: { pl: '/mies.', de: '/Monat', en: '/month' },
  year: { pl: '/rok', de: '/Jahr', en: '/year' },
  project: { pl: ' za całość', de: ' pauschal', en: ' per project' },
};

const BASIS_LABELS: Record<PayBasis, LocalizedText> = {
  gross: { pl: 'brutto', de: 'brutto', en: 'gross' },
  net: { pl: 'netto', de: 'netto', en: 'net' },
  invoice: { pl: 'na fakturę', de: 'auf Rechnung', en: 'on invoice' },
};

export function getPayBasisLabel(basis: PayBasis, locale: Locale): string {
  return BASIS_LABELS[basis][locale];
}

/** Formats "21–24 €/godz.". The caller must show `getPayBasisLabel` beside it. */
export function formatPayRate({ minAmount, maxAmount, currency, period }: Omit<Pay, 'basis'>, locale: Locale): string {
  const amounts = maxAmount === null || maxAmount === minAmount ? [minAmount] : [minAmount, maxAmount];
  const range = amounts.map((amount) => formatAmount(amount, locale)).join('–');
  return addCurrencySymbol(range, currency, locale) + PERIOD_SUFFIXES[period][locale];
}

/** Formats "21–24 €/godz. brutto". */
export function formatPay(pay: Pay, locale: Locale): string {
  return `${formatPayRate(pay, locale)} ${getPayBasisLabel(pay.basis, locale)}`;
}
