import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useCompanyProfileQuery } from '../companies/company-queries.ts';
import { CompanySetupPrompt } from '../companies/company-setup-prompt.tsx';
import { NewOfferForm } from './new-offer-form.tsx';
import { createBlankOffer } from './offer-form-values.ts';

export function NewOfferScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('offers.new')} query={useCompanyProfileQuery()}>
      {(profile) =>
        profile ? (
          <NewOfferForm initialOffer={createBlankOffer(profile)} draftName="new-offer" />
        ) : (
          <Screen title={t('offers.new')}>
            <CompanySetupPrompt />
          </Screen>
        )
      }
    </FormLoader>
  );
}
