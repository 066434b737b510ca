import { type ExperienceEntry, experienceInputSchema } from '@fach/domain/entries/entry-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../ui/forms/picker-field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { useTradeOptions } from '../trades/use-trade-options.ts';
import { EntryFormLoader } from './entry-form-loader.tsx';
import { EntryForm } from './entry-form.tsx';
import { EMPTY_PERIOD, PeriodFields } from './period-fields.tsx';

const EMPTY_EXPERIENCE = { ...EMPTY_PERIOD, role: '', employer: '', trade: null, description: '' };

function ExperienceForm({ entry }: { entry: ExperienceEntry | undefined }): ReactNode {
  const { t } = useTranslation();
  const tradeOptions = useTradeOptions();
  const form = useSchemaForm(experienceInputSchema, entry ?? EMPTY_EXPERIENCE);
  const { control } = form;
  return (
    <EntryForm kind="experience" isNew={!entry} form={form}>
      <TextField control={control} name="role" label={t('entries.fields.role')} autoComplete="organization-title" />
      <TextField
        control={control}
        name="employer"
        label={t('entries.fields.employer')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <PickerField
        control={control}
        name="trade"
        label={t('common.trade')}
        hint={t('entries.hints.trade')}
        options={tradeOptions}
        isOptional
      />
      <PeriodFields kind="experience" />
      <TextField
        control={control}
        name="description"
        label={t('entries.fields.description')}
        hint={t('entries.hints.description')}
        isOptional
        multiline
      />
    </EntryForm>
  );
}

export function ExperienceFormScreen(): ReactNode {
  return <EntryFormLoader kind="experience">{(entry) => <ExperienceForm entry={entry} />}</EntryFormLoader>;
}
