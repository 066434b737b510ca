import type { Offer } from '@fach/domain/offers/offer-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { OfferFields } from './offer-fields.tsx';
import { offerFormSchema } from './offer-form-schema.ts';
import { toOfferFormValues } from './offer-form-values.ts';
import { useEditOfferMutation, useOfferQuery } from './offer-queries.ts';

function EditOfferForm({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const editOffer = useEditOfferMutation(offer.id);
  const form = useSchemaForm(offerFormSchema, toOfferFormValues(offer, locale));
  return (
    <FormScreen
      title={t('offers.edit')}
      submitLabel={t('common.save')}
      form={form}
      draftName={`offer:${offer.id}`}
      onSubmit={editOffer.mutateAsync}
    >
      <OfferFields control={form.control} />
    </FormScreen>
  );
}

export function EditOfferScreen(): ReactNode {
  const { t } = useTranslation();
  const { query } = useOfferQuery(useIdParameter());
  return (
    <FormLoader title={t('offers.edit')} query={query}>
      {(offer) => <EditOfferForm offer={offer} />}
    </FormLoader>
  );
}
