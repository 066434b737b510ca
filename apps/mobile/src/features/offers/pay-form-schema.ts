import type { Locale } from '@fach/domain/locales/locales';
import { amountTextSchema, toAmountText } from '@fach/domain/offers/amount-text';
import type { Currency } from '@fach/domain/offers/money';
import { type Pay, paySchema } from '@fach/domain/offers/pay';
import { z } from 'zod';

/** Reads the typed amounts and then applies `paySchema`. The output is `null` if both are blank. */
export const payFormSchema = z
  .object({ ...paySchema.shape, minAmount: amountTextSchema, maxAmount: amountTextSchema })
  .transform((pay): unknown => (pay.minAmount === null && pay.maxAmount === null ? null : pay))
  .pipe(paySchema.nullable());
export type PayFormValues = z.input<typeof payFormSchema>;

/** The inverse of `payFormSchema`. */
export function toPayFormValues(pay: Pay | null, defaultCurrency: Currency, locale: Locale): PayFormValues {
  return {
    minAmount: toAmountText(pay?.minAmount, locale),
    maxAmount: toAmountText(pay?.maxAmount, locale),
    currency: pay?.currency ?? defaultCurrency,
    period: pay?.period ?? 'hour',
    basis: pay?.basis ?? 'gross',
  };
}
