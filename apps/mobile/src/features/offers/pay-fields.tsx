import { payBasisSchema, payPeriodSchema } from '@fach/domain/offers/pay';
import { getPayBasisLabel } from '@fach/domain/offers/pay-formats';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { ChoiceField } from '../../ui/forms/choice-field.tsx';
import { AmountField } from './amount-field.tsx';
import type { PayFormValues } from './pay-form-schema.ts';

interface PayValues {
  pay: PayFormValues;
}

interface PayFieldsProps<Values extends PayValues> {
  control: Control<Values, unknown, FieldValues>;
  hint?: string;
  isOptional?: boolean;
}

export function PayFields<Values extends PayValues>({ control, hint, isOptional }: PayFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  // Control is invariant in its values, although every form that passes one has the field `pay`.
  const payControl = control as unknown as Control<PayValues, unknown, FieldValues>;
  return (
    <>
      <AmountField
        control={payControl}
        name="pay.minAmount"
        currencyName="pay.currency"
        label={t('offers.fields.minAmount')}
        hint={hint}
        isOptional={isOptional}
      />
      <AmountField control={payControl} name="pay.maxAmount" label={t('offers.fields.maxAmount')} isOptional />
      <ChoiceField
        control={payControl}
        name="pay.period"
        label={t('offers.fields.period')}
        options={payPeriodSchema.options.map((value) => ({ value, label: t(`offers.periods.${value}`) }))}
      />
      <ChoiceField
        control={payControl}
        name="pay.basis"
        label={t('offers.fields.basis')}
        options={payBasisSchema.options.map((value) => ({ value, label: getPayBasisLabel(value, locale) }))}
      />
    </>
  );
}
