import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { offerTypeSchema } from '@fach/domain/offers/offer-schemas';
import { payBasisSchema } from '@fach/domain/offers/pay';
import { getPayBasisLabel } from '@fach/domain/offers/pay-formats';
import { COUNTRIES, getCountryLabel } from '@fach/domain/regions/regions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useLocale } from '../../i18n/use-locale.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/forms/choice-field.tsx';
import { PickerField } from '../../ui/forms/picker-field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Row } from '../../ui/layout.tsx';
import { SCROLL_CONTENT_STYLE } from '../../ui/scroll-content.tsx';
import { Section } from '../../ui/section.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { CONTROL_HEIGHT } from '../../ui/theme.ts';
import { AmountField } from '../offers/amount-field.tsx';
import { useRegionOptions } from '../regions/use-region-options.ts';
import { ConditionFilterFields } from './condition-filter-fields.tsx';
import { filterFormSchema, toFilterFormValues } from './filter-form-schema.ts';

// Keeps the focused field above the footer, which stands on the keyboard.
const FOCUSED_FIELD_OFFSET = 2 * CONTROL_HEIGHT;

interface FilterSheetProps {
  filters: OfferFilters;
  /** Receives each filter of the sheet, also those that are unset. */
  onChange: (update: OfferFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const regionOptions = useRegionOptions();
  const { control, handleSubmit, reset } = useSchemaForm(filterFormSchema, toFilterFormValues(filters, locale));

  function applyFilters(update: OfferFilters): void {
    onChange(update);
    onClose();
  }

  const footer = (
    <Row isWrapping>
      <Button label={t('common.clear')} onPress={() => reset(toFilterFormValues({}, locale))} />
      <Button isFlexible variant="accent" label={t('offerSearch.showOffers')} onPress={handleSubmit(applyFilters)} />
    </Row>
  );

  return (
    <Sheet title={t('offerSearch.filters')} footer={footer} onClose={onClose}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        <Section title={t('offerSearch.pay')}>
          <AmountField
            control={control}
            name="minHourlyPay"
            currencyName="currency"
            label={t('offerSearch.minHourlyPay')}
            hint={t('offerSearch.minHourlyPayHint')}
            isOptional
          />
          <ChoiceField
            control={control}
            name="payBasis"
            label={t('offerSearch.payBasis')}
            options={payBasisSchema.options.map((value) => ({ value, label: getPayBasisLabel(value, locale) }))}
            isOptional
          />
        </Section>
        <Section title={t('offerSearch.conditions')}>
          <ConditionFilterFields control={control} />
          <ChoiceField
            control={control}
            name="type"
            label={t('offerSearch.type')}
            options={offerTypeSchema.options.map((value) => ({ value, label: t(`offers.types.${value}`) }))}
            isOptional
          />
        </Section>
        <Section title={t('offerSearch.area')}>
          <ChoiceField
            control={control}
            name="country"
            label={t('offerSearch.country')}
            options={COUNTRIES.map((value) => ({ value, label: getCountryLabel(value, locale) }))}
            isOptional
          />
          <PickerField control={control} name="region" label={t('common.region')} options={regionOptions} isOptional />
          <TextField control={control} name="city" label={t('common.city')} autoCapitalize="words" isOptional />
        </Section>
      </KeyboardAwareScrollView>
    </Sheet>
  );
}
