import { formatDate } from '@fach/domain/dates/date-formats';
import { getToday } from '@fach/domain/dates/dates';
import { LANGUAGE_TAGS } from '@fach/domain/locales/locales';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useLocale } from '../../i18n/use-locale.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { Field, type FormFieldProps } from './field.tsx';
import { SelectButton } from './select-button.tsx';

interface DateFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  minDate?: string;
  maxDate?: string;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  minDate,
  maxDate,
  ...labelProps
}: DateFieldProps<Values>): ReactNode {
  const { DatePicker } = useDependencies();
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date = field.value as string | null | undefined;
  return (
    <Field {...labelProps} errorMessage={fieldState.error?.message}>
      <SelectButton
        label={labelProps.label}
        icon={Calendar}
        valueText={date ? formatDate(date, locale) : ''}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(!isOpen)}
        onClear={labelProps.isOptional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          label={labelProps.label}
          languageTag={LANGUAGE_TAGS[locale]}
          value={date ?? getToday(new Date())}
          minDate={minDate}
          maxDate={maxDate}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
