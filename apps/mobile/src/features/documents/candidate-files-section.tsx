import type { CvFile } from '@fach/domain/cv/cv-file-schemas';
import type { Document } from '@fach/domain/documents/document-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/list-card.tsx';
import { Section } from '../../ui/section.tsx';
import { CvRow } from '../cv/cv-row.tsx';
import { DocumentRow } from './document-row.tsx';

interface CandidateFilesSectionProps {
  candidate: { id: string; cv: CvFile | null; documents: Document[] };
}

export function CandidateFilesSection({ candidate: { id, cv, documents } }: CandidateFilesSectionProps): ReactNode {
  const { t } = useTranslation();
  if (!cv && documents.length === 0) {
    return null;
  }
  return (
    <Section title={t('documents.documents')}>
      <ListCard>
        {cv && <CvRow resourcePath={`/candidates/${id}/cv`} title={t('cv.cv')} cv={cv} />}
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </ListCard>
    </Section>
  );
}
