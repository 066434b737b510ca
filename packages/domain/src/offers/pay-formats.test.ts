import { expect, it } from 'vitest';
import { formatPay } from './pay-formats.ts';

const HOURLY_RANGE = { minAmount: 2150, maxAmount: 2400, currency: 'EUR', period: 'hour', basis: 'gross' };

it.each([
  ['pl', '21,50–24\u00a0€/godz. brutto'],
  ['de', '21,50–24\u00a0€/Std. brutto'],
  ['en', '€21.50–24/hour gross'],
])('formats a range in locale %s', (locale, expectedText) => {
  expect(formatPay(HOURLY_RANGE, locale)).toBe(expectedText);
});

it('formats a range with equal ends as one amount', () => {
  const pay = { minAmount: 850_000, maxAmount: 850_000, currency: 'PLN', period: 'month', basis: 'net' };

  expect(formatPay(pay, 'de')).toBe('8.500\u00a0zł/Monat netto');
});
