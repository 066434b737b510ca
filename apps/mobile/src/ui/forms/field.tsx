import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '../layout.tsx';
import { Text } from '../text.tsx';

interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props that every form field takes. */
export interface FormFieldProps<Values extends FieldValues> extends FieldLabelProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

/** A control with its label above it, and its error or hint under it. */
export function Field({
  label,
  hint,
  isOptional,
  errorMessage,
  children,
}: FieldLabelProps & { errorMessage?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      <Text variant="label">
        {label}
        {isOptional && <Text variant="detail" color="textMuted">{` · ${t('common.optional')}`}</Text>}
      </Text>
      {children}
      {errorMessage && (
        <Text role="alert" aria-live="polite" variant="detail" color="danger">
          {errorMessage}
        </Text>
      )}
      {hint && !errorMessage && (
        <Text variant="detail" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
