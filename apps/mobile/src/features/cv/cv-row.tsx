import type { CvFile } from '@fach/domain/cv/cv-file-schemas';
import { formatDate } from '@fach/domain/dates/date-formats';
import { getLanguageLabel } from '@fach/domain/qualifications/languages';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/use-locale.ts';
import { FileRow } from '../files/file-row.tsx';

interface CvRowProps {
  resourcePath: string;
  title: string;
  cv: CvFile;
  action?: ReactNode;
}

export function CvRow({ cv, ...rowProps }: CvRowProps): ReactNode {
  const locale = useLocale();
  return (
    <FileRow
      {...rowProps}
      subtitle={`${getLanguageLabel(cv.locale, locale)} · ${formatDate(cv.generatedAt, locale)}`}
    />
  );
}
