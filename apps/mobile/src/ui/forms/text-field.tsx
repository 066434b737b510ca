import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Input, type InputProps } from '../input.tsx';
import { Field, type FormFieldProps } from './field.tsx';

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies Partial<InputProps>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  isOptional,
  ...inputProps
}: FormFieldProps<Values> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} isOptional={isOptional} errorMessage={fieldState.error?.message}>
      <Input
        {...(inputProps.multiline ? {} : NEXT_FIELD_PROPS)}
        {...inputProps}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<InputProps>;
