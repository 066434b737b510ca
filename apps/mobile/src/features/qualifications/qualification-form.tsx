import type { Document } from '@fach/domain/documents/document-schemas';
import type { QualificationDefinition } from '@fach/domain/qualifications/qualification-catalogue';
import { type Qualification, qualificationInputSchema } from '@fach/domain/qualifications/qualification-schemas';
import { isVocationalQualification } from '@fach/domain/qualifications/requirement-match';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { DateField } from '../../ui/forms/date-field.tsx';
import { FormDeleteButton } from '../../ui/forms/form-delete-button.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { PickerField } from '../../ui/forms/picker-field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { QualificationExplanation } from './qualification-explanation.tsx';
import { useDeleteQualificationMutation, useSaveQualificationMutation } from './qualification-queries.ts';

interface QualificationFormProps {
  definition: QualificationDefinition;
  /** `undefined` until the tradesperson has saved it. */
  qualification: Qualification | undefined;
  documents: Document[];
}

export function QualificationForm({ definition, qualification, documents }: QualificationFormProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const router = useRouter();
  const { code, labels, typicalValidityMonths } = definition;
  const saveMutation = useSaveQualificationMutation(code);
  const deleteMutation = useDeleteQualificationMutation(code);
  const form = useSchemaForm(qualificationInputSchema, qualificationInputSchema.parse(qualification ?? {}));
  const validityHint = typicalValidityMonths
    ? t('qualifications.fields.validityHint', { count: typicalValidityMonths / 12 })
    : undefined;

  return (
    <FormScreen
      title={t('qualifications.itemTitle')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={saveMutation.mutateAsync}
    >
      <Card>
        <Text role="heading" variant="heading">
          {labels[locale]}
        </Text>
        <QualificationExplanation code={code} />
      </Card>
      {isVocationalQualification(code) && <Notice message={t('qualifications.vocationalNote')} />}
      <DateField
        control={form.control}
        name="validUntil"
        label={t('qualifications.fields.validUntil')}
        hint={validityHint}
        isOptional
      />
      <TextField
        control={form.control}
        name="scopeText"
        label={t('qualifications.fields.scopeText')}
        hint={t('qualifications.fields.scopeHint')}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        isOptional
      />
      <Column>
        {documents.length > 0 && (
          <PickerField
            control={form.control}
            name="documentId"
            label={t('qualifications.fields.document')}
            options={documents.map(({ id, title }) => ({ value: id, label: title }))}
            isOptional
          />
        )}
        <Row>
          <Button
            variant="link"
            icon={Plus}
            label={t('documents.add')}
            requiresConnection
            onPress={() => router.push('/documents/new')}
          />
        </Row>
      </Column>
      {qualification && (
        <FormDeleteButton
          form={form}
          label={t('common.delete')}
          confirmation={{ title: t('qualifications.deleteTitle'), message: t('qualifications.deleteMessage') }}
          isLoading={deleteMutation.isPending}
          onDelete={deleteMutation.mutateAsync}
        />
      )}
    </FormScreen>
  );
}
