import { currencySchema } from '@fach/domain/offers/money';
import type { ReactNode } from 'react';
import { Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/chip.tsx';
import type { FormFieldProps } from '../../ui/forms/field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { Row } from '../../ui/layout.tsx';

interface AmountFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** The field that holds the amount's currency, if the user chooses it here. */
  currencyName?: FieldPath<Values>;
}

function CurrencyChips<Values extends FieldValues>({ control, name, label }: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <Row gap={4} role="radiogroup" style={{ paddingRight: 4 }}>
          {currencySchema.options.map((currency) => (
            <Chip
              key={currency}
              role="radio"
              label={currency}
              accessibleLabel={t('offers.amountInCurrency', { label, currency })}
              isSelected={currency === field.value}
              onPress={() => field.onChange(currency)}
            />
          ))}
        </Row>
      )}
    />
  );
}

/** The field's value is the typed text, which `amountTextSchema` reads. */
export function AmountField<Values extends FieldValues>({
  currencyName,
  ...props
}: AmountFieldProps<Values>): ReactNode {
  return (
    <TextField
      {...props}
      inputMode="decimal"
      trailing={currencyName && <CurrencyChips control={props.control} name={currencyName} label={props.label} />}
    />
  );
}
