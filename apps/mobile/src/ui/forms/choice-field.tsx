import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Chip } from '../chip.tsx';
import { Row } from '../layout.tsx';
import { Field, type FormFieldProps } from './field.tsx';

interface ChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: { value: string; label: string }[];
}

/** One of a few short options, all visible. In an optional field, pressing the chosen option clears it. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: ChoiceFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} errorMessage={fieldState.error?.message}>
      <Row isWrapping role="radiogroup" aria-label={labelProps.label} style={{ rowGap: 0 }}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(labelProps.isOptional && value === field.value ? null : value)}
          />
        ))}
      </Row>
    </Field>
  );
}
