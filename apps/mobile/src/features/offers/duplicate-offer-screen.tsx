import { getToday } from '@fach/domain/dates/dates';
import type { OfferInput } from '@fach/domain/offers/offer-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { NewOfferForm } from './new-offer-form.tsx';
import { useOfferQuery } from './offer-queries.ts';

function clearPastStartDate(offer: OfferInput): OfferInput {
  return offer.startDate !== null && offer.startDate < getToday(new Date()) ? { ...offer, startDate: null } : offer;
}

export function DuplicateOfferScreen(): ReactNode {
  const { t } = useTranslation();
  const { query } = useOfferQuery(useIdParameter());
  return (
    <FormLoader title={t('offers.new')} query={query}>
      {(offer) => <NewOfferForm initialOffer={clearPastStartDate(offer)} draftName={`offer-copy:${offer.id}`} />}
    </FormLoader>
  );
}
