import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { showToast } from '../../ui/toast.tsx';
import { useRequestPushPermission } from '../notifications/use-request-push-permission.ts';
import { OfferFields } from './offer-fields.tsx';
import { offerFormSchema } from './offer-form-schema.ts';
import { type InitialOffer, toOfferFormValues } from './offer-form-values.ts';
import { usePublishOfferMutation } from './offer-queries.ts';

export function NewOfferForm({
  initialOffer,
  draftName,
}: {
  initialOffer: InitialOffer;
  draftName: string;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const router = useRouter();
  const { generateUuid } = useDependencies();
  const requestPushPermission = useRequestPushPermission();
  const publishOffer = usePublishOfferMutation();
  // The id is part of the draft, so a request that is repeated after a restart still creates one offer.
  const form = useSchemaForm(offerFormSchema, { ...toOfferFormValues(initialOffer, locale), id: generateUuid() });

  return (
    <FormScreen
      title={t('offers.new')}
      submitLabel={t('offers.publish')}
      form={form}
      draftName={draftName}
      onSubmit={publishOffer.mutateAsync}
      onSuccess={() => {
        router.dismissTo('/offers?status=open');
        showToast('success', t('offers.publishedToast'));
        requestPushPermission();
      }}
    >
      <OfferFields control={form.control} />
    </FormScreen>
  );
}
