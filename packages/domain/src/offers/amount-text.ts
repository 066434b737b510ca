import { z } from 'zod';
import { withErrorCode } from '../errors/field-errors.ts';
import type { Locale } from '../locales/locales.ts';
import { MAX_AMOUNT, MINOR_UNITS_PER_UNIT } from './money.ts';

/** Digits, optionally in groups of three with one separator, then up to two decimals after a different one. */
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;
/** "4.500" is 4500 in German and 4.5 in English. */
const AMBIGUOUS_PATTERN = /^\d{1,3}[.,]\d{3}$/;

type AmountResult = { amount: number } | { errorCode: 'invalid_amount' | 'ambiguous_amount' };

/** Reads an amount in Polish, German or English notation, and returns it in minor units. */
function parseAmount(text: string): AmountResult {
  if (AMBIGUOUS_PATTERN.test(text)) {
    return { errorCode: 'ambiguous_amount' };
  }
  const [, units, groupSeparator, decimalSeparator, decimals = ''] =
    AMOUNT_PATTERN.exec(text.replace(/\s/g, ' ')) ?? [];
  if (units === undefined || (groupSeparator !== undefined && groupSeparator === decimalSeparator)) {
    return { errorCode: 'invalid_amount' };
  }
  const amount = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return amount > 0 ? { amount } : { errorCode: 'invalid_amount' };
}

/** An amount that a user types. The output is in minor units, and `null` for blank text. */
export const amountTextSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') {
      return null;
    }
    const result = parseAmount(text);
    if ('errorCode' in result) {
      context.addIssue({ code: 'custom', params: withErrorCode(result.errorCode).params });
      return null;
    }
    if (result.amount > MAX_AMOUNT) {
      context.addIssue({ code: 'too_big', origin: 'number', maximum: MAX_AMOUNT / MINOR_UNITS_PER_UNIT });
    }
    return result.amount;
  });

/** The inverse of `amountTextSchema`. It groups no digits, because "4.500" would be ambiguous. */
export function toAmountText(amount: number | null | undefined, locale: Locale): string {
  if (amount === null || amount === undefined) {
    return '';
  }
  const text = (amount / MINOR_UNITS_PER_UNIT).toFixed(amount % MINOR_UNITS_PER_UNIT === 0 ? 0 : 2);
  return locale === 'en' ? text : text.replace('.', ',');
}
