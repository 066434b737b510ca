import { type CompanyProfile, companyProfileInputSchema } from '@fach/domain/companies/company-schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { PhoneField } from '../../ui/forms/phone-field.tsx';
import { EMAIL_INPUT_PROPS, TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { Section } from '../../ui/section.tsx';
import { LocalityField } from '../localities/locality-field.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { useCompanyProfileQuery, useSaveCompanyProfileMutation } from './company-queries.ts';

const EMPTY_PROFILE = {
  name: '',
  taxId: '',
  description: '',
  region: '',
  city: '',
  localityId: null,
  contactPhone: '',
};

function CompanyForm({ profile }: { profile: CompanyProfile | null }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const saveProfile = useSaveCompanyProfileMutation();
  const form = useSchemaForm(
    companyProfileInputSchema,
    profile ?? { ...EMPTY_PROFILE, contactEmail: session?.user.email },
  );
  const { control } = form;
  const region = useWatch({ control, name: 'region' });

  return (
    <FormScreen
      title={t(profile ? 'companies.edit' : 'companies.setup.action')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={saveProfile.mutateAsync}
    >
      {profile?.isVerified && <Notice tone="warning" message={t('companies.verificationWarning')} />}
      <Section title={t('companies.about')}>
        <TextField
          control={control}
          name="name"
          label={t('companies.fields.name')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <LocalityField control={control} />
        <TextField
          control={control}
          name="taxId"
          label={t('companies.fields.taxId')}
          hint={t('companies.taxIdHint')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="description"
          label={t('companies.fields.description')}
          isOptional
          multiline
        />
      </Section>
      <Section title={t('common.contact')}>
        <Notice message={t('companies.contactVisibility')} />
        <TextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="contactEmail"
          label={t('companies.fields.contactEmail')}
        />
        <PhoneField
          control={control}
          name="contactPhone"
          label={t('companies.fields.contactPhone')}
          region={region}
          isOptional
        />
      </Section>
    </FormScreen>
  );
}

export function CompanyFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('companies.edit')} query={useCompanyProfileQuery()}>
      {(profile) => <CompanyForm profile={profile} />}
    </FormLoader>
  );
}
