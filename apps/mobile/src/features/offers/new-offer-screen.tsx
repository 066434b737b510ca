import { newOfferSchema, type OfferInput } from '@fach/domain/offers/offer-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies.ts';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Screen } from '../../ui/screen.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useCompanyProfileQuery } from '../companies/company-queries.ts';
import { CompanySetupPrompt } from '../companies/company-setup-prompt.tsx';
import { OfferFields } from './offer-fields.tsx';
import { usePublishOfferMutation } from './offer-queries.ts';

const EMPTY_OFFER = {
  title: '',
  trade: '',
  type: 'job',
  description: '',
  requirements: '',
  payText: '',
  startDate: null,
} as const;

function NewOfferForm({ initialValues }: { initialValues: Partial<OfferInput> }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { generateUuid } = useDependencies();
  const publishOffer = usePublishOfferMutation();
  // The id is part of the draft, so a request that is repeated after a restart still creates one offer.
  const form = useSchemaForm(newOfferSchema, { ...initialValues, id: generateUuid() });

  return (
    <FormScreen
      title={t('offers.new')}
      submitLabel={t('offers.publish')}
      form={form}
      draftName="new-offer"
      onSubmit={publishOffer.mutateAsync}
      onSuccess={() => {
        router.dismissTo('/offers?status=open');
        showToast('success', t('offers.publishedToast'));
      }}
    >
      <OfferFields control={form.control} />
    </FormScreen>
  );
}

export function NewOfferScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('offers.new')} query={useCompanyProfileQuery()}>
      {(profile) =>
        profile ? (
          <NewOfferForm initialValues={{ ...EMPTY_OFFER, region: profile.region, city: profile.city }} />
        ) : (
          <Screen title={t('offers.new')}>
            <CompanySetupPrompt />
          </Screen>
        )
      }
    </FormLoader>
  );
}
