import type { OfferReference } from '@fach/domain/applications/application-schemas';
import { getToday } from '@fach/domain/dates/dates';
import {
  callParametersSchema,
  documentParametersSchema,
  type FormTemplateCode,
  startDateParametersSchema,
  type TemplateContent,
} from '@fach/domain/messages/message-templates';
import { getRegionCurrency } from '@fach/domain/offers/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChoiceField } from '../../ui/forms/choice-field.tsx';
import { DateField } from '../../ui/forms/date-field.tsx';
import { PickerField } from '../../ui/forms/picker-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { useQualificationOptions } from '../qualifications/use-qualification-options.ts';
import { PayTemplateForm } from './pay-template-form.tsx';
import { TemplateFormLayout } from './template-form-layout.tsx';

const CALL_HOURS = ['07', '08', '09', '10', '11', '12', '13', '14', '15', '16', '17', '18', '19', '20'];
const CALL_TIME_OPTIONS = CALL_HOURS.map((hour) => ({ value: `${hour}:00`, label: `${hour}:00` }));

interface ParameterFormProps<Schema> {
  onSubmit: (parameters: z.infer<Schema>) => void;
}

function CallForm({ onSubmit }: ParameterFormProps<typeof callParametersSchema>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(callParametersSchema, {});
  return (
    <TemplateFormLayout onSubmit={handleSubmit(onSubmit)}>
      <DateField control={control} name="date" label={t('messages.date')} minDate={getToday(new Date())} />
      <ChoiceField control={control} name="time" label={t('messages.time')} options={CALL_TIME_OPTIONS} />
    </TemplateFormLayout>
  );
}

function StartDateForm({ onSubmit }: ParameterFormProps<typeof startDateParametersSchema>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(startDateParametersSchema, {});
  return (
    <TemplateFormLayout onSubmit={handleSubmit(onSubmit)}>
      <DateField control={control} name="date" label={t('messages.firstDay')} minDate={getToday(new Date())} />
    </TemplateFormLayout>
  );
}

function DocumentForm({
  trade,
  onSubmit,
}: ParameterFormProps<typeof documentParametersSchema> & { trade: string }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(documentParametersSchema, {});
  const options = useQualificationOptions([trade]);
  return (
    <TemplateFormLayout onSubmit={handleSubmit(onSubmit)}>
      <PickerField control={control} name="qualification" label={t('messages.qualification')} options={options} />
    </TemplateFormLayout>
  );
}

interface TemplateFormProps {
  template: FormTemplateCode;
  offer: OfferReference;
  onSend: (content: TemplateContent) => void;
}

export function TemplateForm({ template, offer, onSend }: TemplateFormProps): ReactNode {
  switch (template) {
    case 'propose_call':
      return <CallForm onSubmit={(parameters) => onSend({ template, parameters })} />;
    case 'propose_start_date':
      return <StartDateForm onSubmit={(parameters) => onSend({ template, parameters })} />;
    case 'request_document':
      return <DocumentForm trade={offer.trade} onSubmit={(parameters) => onSend({ template, parameters })} />;
    case 'reply_pay':
    case 'reply_expected_pay':
      return (
        <PayTemplateForm
          currency={getRegionCurrency(offer.region)}
          onSubmit={(parameters) => onSend({ template, parameters })}
        />
      );
  }
}
