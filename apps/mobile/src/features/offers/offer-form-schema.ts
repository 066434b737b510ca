import { withErrorCode } from '@fach/domain/errors/field-errors';
import { amountTextSchema } from '@fach/domain/offers/amount-text';
import { moneySchema } from '@fach/domain/offers/money';
import { hasRequiredPay, newOfferSchema } from '@fach/domain/offers/offer-schemas';
import { workConditionsSchema } from '@fach/domain/offers/work-conditions';
import { languageSkillsSchema } from '@fach/domain/qualifications/languages';
import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { payFormSchema } from './pay-form-schema.ts';

// The form holds numbers as the typed text. Each schema below reads that text and then applies the route's rule.

const numberTextSchema = z
  .string()
  .trim()
  .transform((text): unknown => (text === '' ? null : Number(text.replace(',', '.'))));

const moneyFormSchema = moneySchema
  .extend({ amount: amountTextSchema })
  .transform(({ amount, currency }) => (amount === null ? null : { amount, currency }));

const rotationFormSchema = z
  .object({ workWeeks: numberTextSchema, homeWeeks: numberTextSchema })
  .transform((rotation): unknown => (rotation.workWeeks === null && rotation.homeWeeks === null ? null : rotation))
  .pipe(workConditionsSchema.shape.rotation);

const workConditionsFormSchema = workConditionsSchema.extend({
  weeklyHours: numberTextSchema.pipe(workConditionsSchema.shape.weeklyHours),
  dailyAllowance: moneyFormSchema,
  accommodationMonthlyCost: moneyFormSchema.nullable(),
  rotation: rotationFormSchema,
});
export type WorkConditionsFormValues = z.input<typeof workConditionsFormSchema>;

/** The form shows the cost for paid accommodation only, so other text in that field is neither checked nor sent. */
function dropHiddenCost(conditions: WorkConditionsFormValues): WorkConditionsFormValues {
  return conditions.accommodation === 'paid' ? conditions : { ...conditions, accommodationMonthlyCost: null };
}

export const offerFormSchema = z
  .object({
    ...newOfferSchema.shape,
    pay: payFormSchema,
    workConditions: z.transform(dropHiddenCost).pipe(workConditionsFormSchema),
    // It has no default, because the filter `excludedLanguage` relies on an explicit answer.
    requiredLanguages: languageSkillsSchema,
  })
  .refine(hasRequiredPay, withErrorCode('pay_required', 'pay.minAmount'));

export type OfferFormValues = z.input<typeof offerFormSchema>;
export type OfferFormControl = Control<OfferFormValues, unknown, FieldValues>;
