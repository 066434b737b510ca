import { getToday } from '@fach/domain/dates/dates';
import type { EntryKind, Period } from '@fach/domain/entries/entry-schemas';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../ui/forms/date-field.tsx';
import { Column } from '../../ui/layout.tsx';
import { OptionRow } from '../../ui/option-row.tsx';

/** An empty `endDate` is a missing one, unlike `null`, which means that the period continues. */
export const EMPTY_PERIOD = { startDate: '', endDate: '' };

/** Must be rendered inside an `EntryForm`. */
export function PeriodFields({ kind }: { kind: EntryKind }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Period>();
  const isOngoing = useWatch({ control, name: 'endDate' }) === null;
  return (
    <Column gap={8}>
      <DateField
        control={control}
        name="startDate"
        label={t('entries.fields.startDate')}
        maxDate={getToday(new Date())}
      />
      <OptionRow
        role="checkbox"
        label={t(`entries.${kind}.ongoing`)}
        isChecked={isOngoing}
        onPress={() => setValue('endDate', isOngoing ? '' : null, { shouldDirty: true })}
      />
      {!isOngoing && <DateField control={control} name="endDate" label={t('entries.fields.endDate')} />}
    </Column>
  );
}
