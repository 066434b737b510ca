import { type newOfferSchema, offerTypeSchema } from '@fach/domain/offers/offer-schemas';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChoiceField } from '../../ui/forms/choice-field.tsx';
import { DateField } from '../../ui/forms/date-field.tsx';
import { PickerField } from '../../ui/forms/picker-field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { Section } from '../../ui/section.tsx';
import { useRegionOptions } from '../regions/use-region-options.ts';
import { useTradeOptions } from '../trades/use-trade-options.ts';

export function OfferFields({
  control,
}: {
  control: Control<z.input<typeof newOfferSchema>, unknown, FieldValues>;
}): ReactNode {
  const { t } = useTranslation();
  const tradeOptions = useTradeOptions();
  const regionOptions = useRegionOptions();
  return (
    <>
      <Section title={t('offers.sections.position')}>
        <TextField control={control} name="title" label={t('offers.fields.title')} hint={t('offers.hints.title')} />
        <PickerField control={control} name="trade" label={t('common.trade')} options={tradeOptions} />
        <ChoiceField
          control={control}
          name="type"
          label={t('offers.fields.type')}
          options={offerTypeSchema.options.map((value) => ({ value, label: t(`offers.types.${value}`) }))}
        />
      </Section>
      <Section title={t('offers.sections.terms')}>
        <PickerField control={control} name="region" label={t('common.region')} options={regionOptions} />
        <TextField control={control} name="city" label={t('common.city')} autoCapitalize="words" />
        <TextField
          control={control}
          name="payText"
          label={t('offers.fields.payText')}
          hint={t('offers.hints.payText')}
          isOptional
        />
        <DateField control={control} name="startDate" label={t('offers.fields.startDate')} isOptional />
      </Section>
      <Section title={t('offers.sections.details')}>
        <TextField control={control} name="description" label={t('offers.fields.description')} multiline />
        <TextField control={control} name="requirements" label={t('offers.fields.requirements')} isOptional multiline />
      </Section>
    </>
  );
}
