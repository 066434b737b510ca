import { withErrorCode } from '@fach/domain/errors/field-errors';
import type { Currency } from '@fach/domain/offers/money';
import type { Pay } from '@fach/domain/offers/pay';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useLocale } from '../../i18n/use-locale.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { PayFields } from '../offers/pay-fields.tsx';
import { payFormSchema, toPayFormValues } from '../offers/pay-form-schema.ts';
import { TemplateFormLayout } from './template-form-layout.tsx';

const formSchema = z.object({
  pay: payFormSchema.refine((pay) => pay !== null, withErrorCode('required', 'minAmount')),
});

export function PayTemplateForm({
  currency,
  onSubmit,
}: {
  currency: Currency;
  onSubmit: (pay: Pay) => void;
}): ReactNode {
  const locale = useLocale();
  const { control, handleSubmit } = useSchemaForm(formSchema, { pay: toPayFormValues(null, currency, locale) });
  return (
    <TemplateFormLayout onSubmit={handleSubmit(({ pay }) => onSubmit(pay))}>
      <PayFields control={control} />
    </TemplateFormLayout>
  );
}
