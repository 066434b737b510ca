import { isPayRequired, offerTypeSchema } from '@fach/domain/offers/offer-schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/choice-field.tsx';
import { DateField } from '../../ui/forms/date-field.tsx';
import { PickerField } from '../../ui/forms/picker-field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { Section } from '../../ui/section.tsx';
import { LocalityField } from '../localities/locality-field.tsx';
import { LanguagesField } from '../qualifications/languages-field.tsx';
import { RequiredQualificationsField } from '../qualifications/required-qualifications-field.tsx';
import { useTradeOptions } from '../trades/use-trade-options.ts';
import type { OfferFormControl } from './offer-form-schema.ts';
import { PayFields } from './pay-fields.tsx';
import { WorkConditionFields } from './work-condition-fields.tsx';

export function OfferFields({ control }: { control: OfferFormControl }): ReactNode {
  const { t } = useTranslation();
  const tradeOptions = useTradeOptions();
  const trade = useWatch({ control, name: 'trade' });
  // LocalityField clears `region` while an unlisted city has no nearest locality.
  const mustStatePay = useWatch({ control, compute: (offer) => Boolean(offer.region) && isPayRequired(offer) });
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
        <LocalityField control={control} />
        <LanguagesField
          control={control}
          name="requiredLanguages"
          label={t('offers.fields.requiredLanguages')}
          noneLabel={t('offers.noRequiredLanguage')}
        />
        <TextField control={control} name="description" label={t('offers.fields.description')} multiline />
        <DateField control={control} name="startDate" label={t('offers.fields.startDate')} isOptional />
      </Section>
      <Section title={t('offers.sections.pay')}>
        <PayFields
          control={control}
          hint={t(mustStatePay ? 'offers.hints.requiredPay' : 'offers.hints.pay')}
          isOptional={!mustStatePay}
        />
        <TextField
          control={control}
          name="payText"
          label={t('offers.fields.payText')}
          hint={t('offers.hints.payText')}
          isOptional
        />
      </Section>
      <Section title={t('offers.sections.conditions')}>
        <WorkConditionFields control={control} />
      </Section>
      <Section title={t('offers.sections.requirements')}>
        <RequiredQualificationsField control={control} name="requiredQualifications" trade={trade} />
        <TextField control={control} name="requirements" label={t('offers.fields.requirements')} isOptional multiline />
      </Section>
    </>
  );
}
