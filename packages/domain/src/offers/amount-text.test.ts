import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { toFieldError } from '../errors/field-errors.ts';
import { LOCALES } from '../locales/locales.ts';
import { amountTextSchema, toAmountText } from './amount-text.ts';
import { formatAmount, MAX_AMOUNT } from './money.ts';

const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: MAX_AMOUNT }),
  fc.integer({ min: 1, max: 99_999 }).map((units) => units * 100),
);
const localeArbitrary = fc.constantFrom(...LOCALES);

function getFieldError(text) {
  return toFieldError(amountTextSchema.safeParse(text, { reportInput: true }).error.issues[0]);
}

it.each([
  ['32', 3200],
  ['32,5', 3250],
  ['32,50', 3250],
  ['19.99', 1999],
  [' 4 500 ', 450_000],
  ['4\u00a0500,50', 450_050],
  ['4.500,00', 450_000],
  ['4,500.00', 450_000],
  ['1.200.000', 120_000_000],
  [' ', null],
])('reads %j as %j minor units', (text, expectedAmount) => {
  expect(amountTextSchema.parse(text)).toBe(expectedAmount);
});

it.each(['4.500', '4,500', '32,500'])('refuses %j as ambiguous', (text) => {
  expect(getFieldError(text).code).toBe('ambiguous_amount');
});

it.each(['0', '-5', '32 50', '21-24', '4.500.00', '4500.000', '45,00,00', '4 500.000', '1e3', '30 zł'])(
  'refuses %j as invalid',
  (text) => {
    expect(getFieldError(text).code).toBe('invalid_amount');
  },
);

it('names the limit in whole units', () => {
  expect(getFieldError('10000000,01')).toMatchObject({ code: 'too_large', limit: 10_000_000 });
});

it('reads back every text that toAmountText writes', () => {
  fc.assert(
    fc.property(amountArbitrary, localeArbitrary, (amount, locale) => {
      expect(amountTextSchema.parse(toAmountText(amount, locale))).toBe(amount);
    }),
  );
});

it('never reads a formatted amount as another amount', () => {
  fc.assert(
    fc.property(amountArbitrary, localeArbitrary, (amount, locale) => {
      expect(amountTextSchema.safeParse(formatAmount(amount, locale)).data).toBeOneOf([amount, undefined]);
    }),
  );
});
