import { type EducationEntry, educationInputSchema } from '@fach/domain/entries/entry-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { EntryFormLoader } from './entry-form-loader.tsx';
import { EntryForm } from './entry-form.tsx';
import { EMPTY_PERIOD, PeriodFields } from './period-fields.tsx';

const EMPTY_EDUCATION = { ...EMPTY_PERIOD, qualification: '', school: '' };

function EducationForm({ entry }: { entry: EducationEntry | undefined }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(educationInputSchema, entry ?? EMPTY_EDUCATION);
  return (
    <EntryForm kind="education" isNew={!entry} form={form}>
      <TextField
        control={form.control}
        name="qualification"
        label={t('entries.fields.qualification')}
        hint={t('entries.hints.qualification')}
      />
      <TextField control={form.control} name="school" label={t('entries.fields.school')} autoCapitalize="words" />
      <PeriodFields kind="education" />
    </EntryForm>
  );
}

export function EducationFormScreen(): ReactNode {
  return <EntryFormLoader kind="education">{(entry) => <EducationForm entry={entry} />}</EntryFormLoader>;
}
