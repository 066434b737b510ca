import { expect, it } from 'vitest';
import { getMaxHourlyPay } from './pay.ts';

const PAY = { minAmount: 2100, maxAmount: null, currency: 'EUR', period: 'hour', basis: 'gross' };

it('takes the top of a range', () => {
  expect(getMaxHourlyPay({ ...PAY, maxAmount: 2400 }, null)).toBe(2400);
});

it.each([
  ['hour', 2100, 50, 2100],
  ['day', 20_000, null, 2500],
  ['day', 20_000, 50, 2000],
  ['month', 520_000, null, 3000],
  ['month', 500_500, 38.5, 3000],
  ['year', 5_200_000, null, 2500],
])('converts a pay per %s of %i at weeklyHours %j to %i', (period, minAmount, weeklyHours, expectedPay) => {
  expect(getMaxHourlyPay({ ...PAY, period, minAmount }, weeklyHours)).toBe(expectedPay);
});

it('rounds down', () => {
  expect(getMaxHourlyPay({ ...PAY, period: 'month', minAmount: 519_999 }, null)).toBe(2999);
});

it('returns null for a project price', () => {
  expect(getMaxHourlyPay({ ...PAY, period: 'project' }, null)).toBeNull();
});
