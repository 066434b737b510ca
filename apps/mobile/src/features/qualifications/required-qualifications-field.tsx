import { MAX_REQUIRED_QUALIFICATION_COUNT } from '@fach/domain/qualifications/qualification-schemas';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFieldProps } from '../../ui/forms/field.tsx';
import { PickerField } from '../../ui/forms/picker-field.tsx';
import { useQualificationOptions } from './use-qualification-options.ts';

interface RequiredQualificationsFieldProps<Values extends FieldValues> extends Pick<
  FormFieldProps<Values>,
  'control' | 'name'
> {
  /** The offer's trade, whose qualifications are suggested first. */
  trade: string | null | undefined;
}

export function RequiredQualificationsField<Values extends FieldValues>({
  trade,
  ...fieldProps
}: RequiredQualificationsFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      {...fieldProps}
      label={t('qualifications.fields.required')}
      options={useQualificationOptions(trade ? [trade] : [])}
      maxSelectedCount={MAX_REQUIRED_QUALIFICATION_COUNT}
      isOptional
    />
  );
}
