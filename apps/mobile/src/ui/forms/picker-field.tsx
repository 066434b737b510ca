import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type PickerOption, PickerSheet } from '../picker-sheet.tsx';
import { Field, type FormFieldProps } from './field.tsx';
import { SelectButton } from './select-button.tsx';

interface PickerFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: PickerOption[];
  /** If given, the field's value is a list. Otherwise it is one value or null. */
  maxSelectedCount?: number;
}

export function PickerField<Values extends FieldValues>({
  control,
  name,
  options,
  maxSelectedCount,
  ...labelProps
}: PickerFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: string[] = [field.value ?? []].flat();
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);

  function changeValues(values: string[]): void {
    field.onChange(maxSelectedCount === undefined ? (values[0] ?? null) : values);
  }

  return (
    <Field {...labelProps} errorMessage={fieldState.error?.message}>
      <SelectButton
        label={labelProps.label}
        valueText={selectedLabels.join(', ')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={labelProps.isOptional ? () => changeValues([]) : undefined}
      />
      {isOpen && (
        <PickerSheet
          title={labelProps.label}
          options={options}
          selectedValues={selectedValues}
          maxSelectedCount={maxSelectedCount}
          onChange={changeValues}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
