import { z } from 'zod';
import { withErrorCode } from '../errors/field-errors.ts';
import { amountSchema, currencySchema, MAX_AMOUNT } from './money.ts';

const DEFAULT_WEEKLY_HOURS = 40;
const WORKING_DAYS_PER_WEEK = 5;
const WEEKS_PER_YEAR = 52;
const PERIODS_PER_YEAR = { day: WORKING_DAYS_PER_WEEK * WEEKS_PER_YEAR, month: 12, year: 1 };

export const payPeriodSchema = z.enum(['hour', 'day', 'month', 'year', 'project']);
export type PayPeriod = z.infer<typeof payPeriodSchema>;

export const payBasisSchema = z.enum(['gross', 'net', 'invoice']);
export type PayBasis = z.infer<typeof payBasisSchema>;

export const paySchema = z
  .object({
    minAmount: amountSchema,
    maxAmount: amountSchema.nullable().default(null),
    currency: currencySchema,
    period: payPeriodSchema,
    basis: payBasisSchema,
  })
  .refine(
    (pay) => pay.maxAmount === null || pay.maxAmount >= pay.minAmount,
    withErrorCode('max_below_min', 'maxAmount'),
  );
export type Pay = z.infer<typeof paySchema>;

/**
 * Returns the top of the range per hour, in minor units of `pay.currency`, or `null` if `pay` has no hourly
 * equivalent. It is rounded down, so comparing it with an integer gives the same result as the exact value would.
 */
export function getMaxHourlyPay(pay: Pay | null, weeklyHours: number | null): number | null {
  if (pay === null || pay.period === 'project') {
    return null;
  }
  const maxAmount = pay.maxAmount ?? pay.minAmount;
  if (pay.period === 'hour') {
    return maxAmount;
  }
  const hoursPerYear = (weeklyHours ?? DEFAULT_WEEKLY_HOURS) * WEEKS_PER_YEAR;
  return Math.min(Math.floor((maxAmount * PERIODS_PER_YEAR[pay.period]) / hoursPerYear), MAX_AMOUNT);
}
