import { type Document, MAX_DOCUMENT_COUNT } from '@fach/domain/documents/document-schemas';
import { useRouter } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Section } from '../../ui/section.tsx';
import { useDocumentsQuery } from './document-queries.ts';
import { DocumentRow } from './document-row.tsx';

function OwnDocumentRow({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const editButton = (
    <IconButton
      icon={Pencil}
      color="textMuted"
      label={t('documents.editItem', { title: document.title })}
      requiresConnection
      onPress={() => router.navigate(`/documents/${document.id}`)}
    />
  );
  return (
    <DocumentRow document={document} action={editButton}>
      {document.requiresApplication && <Badge icon={Lock} label={t('documents.requiresApplicationBadge')} />}
    </DocumentRow>
  );
}

export function DocumentsSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const documentsQuery = useDocumentsQuery();
  const isFull = documentsQuery.data?.length === MAX_DOCUMENT_COUNT;

  function openForm(): void {
    router.navigate('/documents/new');
  }

  return (
    <Section
      title={t('documents.documents')}
      action={
        <Button
          variant="link"
          icon={Plus}
          label={t('common.add')}
          accessibleLabel={t('documents.add')}
          disabled={isFull}
          requiresConnection
          onPress={openForm}
        />
      }
    >
      <QueryView query={documentsQuery} skeletonCardCount={1}>
        {(documents) => (
          <ListCard>
            {documents.length === 0 && (
              <ListRow
                icon={FilePlus}
                title={t('documents.emptyTitle')}
                subtitle={t('documents.emptyMessage')}
                requiresConnection
                onPress={openForm}
              />
            )}
            {documents.map((document) => (
              <OwnDocumentRow key={document.id} document={document} />
            ))}
          </ListCard>
        )}
      </QueryView>
      {isFull && <Notice message={t('errors.codes.limit_reached', { limit: MAX_DOCUMENT_COUNT })} />}
    </Section>
  );
}
