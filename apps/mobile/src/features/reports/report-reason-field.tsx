import { REPORT_REASON_LABELS, reportReasonSchema } from '@fach/domain/reports/report-reasons';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useLocale } from '../../i18n/use-locale.ts';
import { Field, type FormFieldProps } from '../../ui/forms/field.tsx';
import { Column } from '../../ui/layout.tsx';
import { OptionRow } from '../../ui/option-row.tsx';

export function ReportReasonField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values>): ReactNode {
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <Column role="radiogroup" aria-label={label}>
        {reportReasonSchema.options.map((reason) => (
          <OptionRow
            key={reason}
            role="radio"
            label={REPORT_REASON_LABELS[locale][reason]}
            isChecked={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Column>
    </Field>
  );
}
