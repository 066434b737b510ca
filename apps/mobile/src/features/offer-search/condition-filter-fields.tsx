import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { getContractFormLabel } from '@fach/domain/offers/work-condition-formats';
import { type ContractForm, contractFormSchema } from '@fach/domain/offers/work-conditions';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Chip } from '../../ui/chip.tsx';
import { Field } from '../../ui/forms/field.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { isNoAgenciesFilter, NON_AGENCY_CONTRACT_FORMS } from './describe-filters.ts';
import type { FilterFormValues } from './filter-form-schema.ts';

export function ConditionFilterFields({
  control,
}: {
  control: Control<FilterFormValues, unknown, OfferFilters>;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { field: withAccommodation } = useController({ control, name: 'withAccommodation' });
  const { field: excludedLanguage } = useController({ control, name: 'excludedLanguage' });
  const { field: contractForms } = useController({ control, name: 'contractForm' });

  function toggleContractForm(form: ContractForm): void {
    const otherForms = contractForms.value.filter((selectedForm) => selectedForm !== form);
    contractForms.onChange(contractForms.value.includes(form) ? otherForms : [...otherForms, form]);
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          label={t('offerSearch.withAccommodation')}
          value={withAccommodation.value}
          onChange={withAccommodation.onChange}
        />
        <SwitchRow
          label={t('offerSearch.noGerman')}
          value={excludedLanguage.value === 'de'}
          onChange={(isEnabled) => excludedLanguage.onChange(isEnabled ? 'de' : null)}
        />
        <SwitchRow
          label={t('offerSearch.noAgencies')}
          value={isNoAgenciesFilter(contractForms.value)}
          onChange={(isEnabled) => contractForms.onChange(isEnabled ? NON_AGENCY_CONTRACT_FORMS : [])}
        />
      </ListCard>
      <Field label={t('offerSearch.contractForm')} hint={t('offerSearch.contractFormHint')}>
        <Row isWrapping style={{ rowGap: 0 }}>
          {contractFormSchema.options.map((form) => (
            <Chip
              key={form}
              role="checkbox"
              label={getContractFormLabel(form, locale)}
              isSelected={contractForms.value.includes(form)}
              onPress={() => toggleContractForm(form)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
