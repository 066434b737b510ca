import { getToday } from '@fach/domain/dates/dates';
import { availabilitySchema } from '@fach/domain/profiles/availability';
import { MAX_TRADE_COUNT, type Profile } from '@fach/domain/profiles/profile-schemas';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/choice-field.tsx';
import { DateField } from '../../ui/forms/date-field.tsx';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { PhoneField } from '../../ui/forms/phone-field.tsx';
import { PickerField } from '../../ui/forms/picker-field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Section } from '../../ui/section.tsx';
import { LocalityField } from '../localities/locality-field.tsx';
import { useTradeOptions } from '../trades/use-trade-options.ts';
import { profileFormSchema, toProfileFormValues } from './profile-form-schema.ts';
import { useProfileQuery, useUpdateProfileMutation } from './profile-queries.ts';
import { VisibilityOptions } from './visibility-options.tsx';

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const tradeOptions = useTradeOptions();
  const updateProfile = useUpdateProfileMutation();
  const form = useSchemaForm(profileFormSchema, toProfileFormValues(profile));
  const { control } = form;
  const [availability, region] = useWatch({ control, name: ['availability', 'region'] });

  return (
    <FormScreen
      title={t('profiles.edit')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={updateProfile.mutateAsync}
    >
      <Section title={t('profiles.sections.about')}>
        <TextField
          control={control}
          name="displayName"
          label={t('profiles.fields.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <LocalityField control={control} />
        <PhoneField control={control} name="phone" label={t('profiles.fields.phone')} region={region} isOptional />
      </Section>
      <Section title={t('profiles.sections.work')}>
        <PickerField
          control={control}
          name="trades"
          label={t('profiles.fields.trades')}
          options={tradeOptions}
          maxSelectedCount={MAX_TRADE_COUNT}
        />
        <TextField
          control={control}
          name="headline"
          label={t('profiles.fields.headline')}
          hint={t('profiles.hints.headline')}
          isOptional
        />
        <TextField
          control={control}
          name="skills"
          label={t('profiles.fields.skills')}
          hint={t('profiles.hints.skills')}
          isOptional
          multiline
        />
        <ChoiceField
          control={control}
          name="availability"
          label={t('profiles.fields.availability')}
          options={availabilitySchema.options.map((value) => ({ value, label: t(`profiles.availability.${value}`) }))}
        />
        {availability === 'available_from' && (
          <DateField
            control={control}
            name="availableFrom"
            label={t('profiles.fields.availableFrom')}
            minDate={getToday(new Date())}
          />
        )}
      </Section>
      <Controller
        control={control}
        name="visibility"
        render={({ field, fieldState }) => (
          <VisibilityOptions value={field.value} errorMessage={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}

export function ProfileFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('profiles.edit')} query={useProfileQuery()}>
      {(profile) => <ProfileForm profile={profile} />}
    </FormLoader>
  );
}
