import { type Document, documentInputSchema } from '@fach/domain/documents/document-schemas';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FormDeleteButton } from '../../ui/forms/form-delete-button.tsx';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { ListCard } from '../../ui/list-card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { DocumentFields } from './document-fields.tsx';
import { useDeleteDocumentMutation, useDocumentsQuery, useUpdateDocumentMutation } from './document-queries.ts';
import { DocumentRow } from './document-row.tsx';

function EditDocumentForm({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const updateDocument = useUpdateDocumentMutation(document);
  const deleteDocument = useDeleteDocumentMutation(document);
  const form = useSchemaForm(documentInputSchema, document);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('documents.document')}
        submitLabel={t('common.save')}
        form={form}
        onSubmit={updateDocument.mutateAsync}
      >
        <ListCard>
          <DocumentRow document={document} />
        </ListCard>
        <DocumentFields />
        <FormDeleteButton
          form={form}
          label={t('documents.delete')}
          confirmation={{ title: t('documents.deleteTitle'), message: t('documents.deleteMessage') }}
          isLoading={deleteDocument.isPending}
          onDelete={deleteDocument.mutateAsync}
        />
      </FormScreen>
    </FormProvider>
  );
}

export function EditDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const documentId = useIdParameter();
  return (
    <FormLoader title={t('documents.document')} query={useDocumentsQuery()}>
      {(documents) => {
        const document = documents.find(({ id }) => id === documentId);
        return document ? (
          <EditDocumentForm document={document} />
        ) : (
          <Screen title={t('documents.document')}>
            <EmptyState icon={FileX} title={t('errors.codes.not_found')} />
          </Screen>
        );
      }}
    </FormLoader>
  );
}
