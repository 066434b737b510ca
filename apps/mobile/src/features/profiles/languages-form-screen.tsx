import { type Profile, profileSchema } from '@fach/domain/profiles/profile-schemas';
import { COUNTRIES, type Country, getCountryLabel } from '@fach/domain/regions/regions';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useLocale } from '../../i18n/use-locale.ts';
import { Chip } from '../../ui/chip.tsx';
import { Field } from '../../ui/forms/field.tsx';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Row } from '../../ui/layout.tsx';
import { LanguagesField } from '../qualifications/languages-field.tsx';
import { useProfileQuery, useUpdateProfileMutation } from './profile-queries.ts';

const formSchema = profileSchema.pick({ languages: true, workCountries: true });

function WorkCountriesField({ control }: { control: Control<z.infer<typeof formSchema>> }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { field } = useController({ control, name: 'workCountries' });

  function toggleCountry(country: Country): void {
    const otherCountries = field.value.filter((selectedCountry) => selectedCountry !== country);
    field.onChange(field.value.includes(country) ? otherCountries : [...otherCountries, country]);
  }

  return (
    <Field label={t('profiles.fields.workCountries')} hint={t('profiles.hints.workCountries')}>
      <Row isWrapping>
        {COUNTRIES.map((country) => (
          <Chip
            key={country}
            role="checkbox"
            label={getCountryLabel(country, locale)}
            isSelected={field.value.includes(country)}
            onPress={() => toggleCountry(country)}
          />
        ))}
      </Row>
    </Field>
  );
}

function LanguagesForm({ profile: { languages, workCountries } }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfileMutation();
  const form = useSchemaForm(formSchema, { languages, workCountries });
  return (
    <FormScreen
      title={t('profiles.sections.languages')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={updateProfile.mutateAsync}
    >
      <LanguagesField control={form.control} name="languages" label={t('profiles.fields.languages')} />
      <WorkCountriesField control={form.control} />
    </FormScreen>
  );
}

export function LanguagesFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('profiles.sections.languages')} query={useProfileQuery()}>
      {(profile) => <LanguagesForm profile={profile} />}
    </FormLoader>
  );
}
