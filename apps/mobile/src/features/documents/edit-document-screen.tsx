import { type Document, documentInputSchema } from '@fach/domain/documents/document-schemas';
import { useRouter } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { ListCard } from '../../ui/list-card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { DocumentFields } from './document-fields.tsx';
import { useDeleteDocumentMutation, useDocumentsQuery, useUpdateDocumentMutation } from './document-queries.ts';
import { DocumentRow } from './document-row.tsx';

function EditDocumentForm({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const requestConfirmation = useConfirmation();
  const updateDocument = useUpdateDocumentMutation(document);
  const deleteDocument = useDeleteDocumentMutation(document);
  const form = useSchemaForm(documentInputSchema, document);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.deleteTitle'),
      message: t('documents.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Without unsaved changes, the form does not ask before it closes.
      form.reset(form.getValues());
      deleteDocument.mutate(undefined, { onSuccess: () => router.back() });
    }
  }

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
        <Button
          variant="danger"
          icon={Trash}
          label={t('documents.delete')}
          requiresConnection
          isLoading={deleteDocument.isPending}
          onPress={confirmDeletion}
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
