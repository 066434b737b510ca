import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { UploadProgress } from '../files/upload-progress.tsx';
import { DocumentFields } from './document-fields.tsx';
import { DocumentFileField } from './document-file-field.tsx';
import { type NewDocument, newDocumentSchema } from './new-document-schema.ts';
import { useDocumentUpload } from './use-document-upload.ts';

export function NewDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { uploadDocument, cancelUpload, sentPercent } = useDocumentUpload();
  const [hasFailed, setHasFailed] = useState(false);
  const form = useSchemaForm(newDocumentSchema, {
    kind: 'certificate',
    title: '',
    validUntil: null,
    requiresApplication: false,
  });

  function submitDocument(newDocument: NewDocument): Promise<void> {
    return uploadDocument(newDocument).catch((error: unknown) => {
      setHasFailed(true);
      throw error;
    });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('documents.add')}
        submitLabel={t(hasFailed ? 'common.retry' : 'documents.upload')}
        form={form}
        draftName="document"
        footer={sentPercent !== null && <UploadProgress percent={sentPercent} onCancel={cancelUpload} />}
        onSubmit={submitDocument}
      >
        <DocumentFileField form={form} />
        <DocumentFields />
      </FormScreen>
    </FormProvider>
  );
}
