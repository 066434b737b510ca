import type { CvFile } from '@fach/domain/cv/cv-file-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/list-card.tsx';
import { CvRow } from './cv-row.tsx';

export function AttachedCvRow({ applicationId, cv }: { applicationId: string; cv: CvFile | null }): ReactNode {
  const { t } = useTranslation();
  return (
    cv && (
      <ListCard>
        <CvRow resourcePath={`/applications/${applicationId}/cv`} title={t('cv.attached')} cv={cv} />
      </ListCard>
    )
  );
}
