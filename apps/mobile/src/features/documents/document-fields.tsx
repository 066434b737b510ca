import { type DocumentInput, documentKindSchema } from '@fach/domain/documents/document-schemas';
import { getDocumentKindLabel } from '@fach/domain/documents/get-document-kind-label';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { ChoiceField } from '../../ui/forms/choice-field.tsx';
import { DateField } from '../../ui/forms/date-field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';

/** The fields that adding and editing a document share. Requires a `FormProvider`. */
export function DocumentFields(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control } = useFormContext<DocumentInput>();
  const { field: requiresApplication } = useController({ control, name: 'requiresApplication' });
  const kindOptions = documentKindSchema.options.map((kind) => ({
    value: kind,
    label: getDocumentKindLabel(kind, locale),
  }));
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('documents.title')}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ChoiceField control={control} name="kind" label={t('documents.kind')} options={kindOptions} />
      <DateField control={control} name="validUntil" label={t('documents.validUntil')} isOptional />
      <ListCard>
        <SwitchRow
          label={t('documents.requiresApplication')}
          description={t('documents.requiresApplicationHint')}
          value={requiresApplication.value}
          onChange={requiresApplication.onChange}
        />
      </ListCard>
    </>
  );
}
