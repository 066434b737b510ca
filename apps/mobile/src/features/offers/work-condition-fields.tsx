import {
  getAccommodationLabel,
  getContractFormLabel,
  getTransportLabel,
  getWorkConditionLabel,
} from '@fach/domain/offers/work-condition-formats';
import { accommodationSchema, contractFormSchema, transportSchema } from '@fach/domain/offers/work-conditions';
import { COUNTRIES, getCountryLabel } from '@fach/domain/regions/regions';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/forms/choice-field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { AmountField } from './amount-field.tsx';
import type { OfferFormControl, WorkConditionsFormValues } from './offer-form-schema.ts';

function hasFurtherCondition(conditions: WorkConditionsFormValues): boolean {
  const { contractCountry, weeklyHours, dailyAllowance, transport, rotation } = conditions;
  return [contractCountry, weeklyHours, dailyAllowance.amount, transport, ...Object.values(rotation)].some(Boolean);
}

function FurtherConditionFields({ control }: { control: OfferFormControl }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      <ChoiceField
        control={control}
        name="workConditions.contractCountry"
        label={getWorkConditionLabel('contractCountry', locale)}
        options={COUNTRIES.map((value) => ({ value, label: getCountryLabel(value, locale) }))}
        isOptional
      />
      <TextField
        control={control}
        name="workConditions.weeklyHours"
        label={getWorkConditionLabel('weeklyHours', locale)}
        inputMode="decimal"
        isOptional
      />
      <AmountField
        control={control}
        name="workConditions.dailyAllowance.amount"
        currencyName="workConditions.dailyAllowance.currency"
        label={getWorkConditionLabel('dailyAllowance', locale)}
        isOptional
      />
      <ChoiceField
        control={control}
        name="workConditions.transport"
        label={getWorkConditionLabel('transport', locale)}
        options={transportSchema.options.map((value) => ({ value, label: getTransportLabel(value, locale) }))}
        isOptional
      />
      {(['workWeeks', 'homeWeeks'] as const).map((fieldName) => (
        <TextField
          key={fieldName}
          control={control}
          name={`workConditions.rotation.${fieldName}`}
          label={t(`offers.fields.${fieldName}`)}
          inputMode="numeric"
          isOptional
        />
      ))}
    </>
  );
}

/** The two conditions that the search filters by are always shown. The others open on request. */
export function WorkConditionFields({ control }: { control: OfferFormControl }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const accommodation = useWatch({ control, name: 'workConditions.accommodation', exact: true });
  const hasFurtherValue = useWatch({ control, name: 'workConditions', compute: hasFurtherCondition });
  const [isExpanded, setIsExpanded] = useState(hasFurtherValue);
  // A restored draft arrives after the first render. Clearing the last value must not collapse the fields again.
  if (hasFurtherValue && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="workConditions.contractForm"
        label={getWorkConditionLabel('contractForm', locale)}
        options={contractFormSchema.options.map((value) => ({ value, label: getContractFormLabel(value, locale) }))}
        isOptional
      />
      <ChoiceField
        control={control}
        name="workConditions.accommodation"
        label={getWorkConditionLabel('accommodation', locale)}
        options={accommodationSchema.options.map((value) => ({ value, label: getAccommodationLabel(value, locale) }))}
        isOptional
      />
      {accommodation === 'paid' && (
        <AmountField
          control={control}
          name="workConditions.accommodationMonthlyCost.amount"
          currencyName="workConditions.accommodationMonthlyCost.currency"
          label={getWorkConditionLabel('accommodationMonthlyCost', locale)}
          isOptional
        />
      )}
      {isExpanded ? (
        <FurtherConditionFields control={control} />
      ) : (
        <Button icon={Plus} label={t('offers.furtherConditions')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
