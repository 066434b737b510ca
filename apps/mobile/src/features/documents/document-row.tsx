import { formatDate } from '@fach/domain/dates/date-formats';
import { getToday } from '@fach/domain/dates/dates';
import type { Document } from '@fach/domain/documents/document-schemas';
import { getDocumentKindLabel } from '@fach/domain/documents/get-document-kind-label';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Badge } from '../../ui/badge.tsx';
import { useNow } from '../../ui/use-now.ts';
import { FileRow } from '../files/file-row.tsx';

interface DocumentRowProps {
  document: Document;
  action?: ReactNode;
  /** Further badges. */
  children?: ReactNode;
}

export function DocumentRow({ document, action, children }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const locale = useLocale();
  const { id, title, validUntil, thumbnailUrl } = document;
  const kind = getDocumentKindLabel(document.kind, locale);
  return (
    <FileRow
      resourcePath={`/documents/${id}`}
      title={title}
      subtitle={validUntil ? t('documents.kindWithExpiry', { kind, date: formatDate(validUntil, locale) }) : kind}
      // The signed URL differs in every response, and the image does not.
      thumbnail={thumbnailUrl ? { uri: thumbnailUrl, cacheKey: id } : undefined}
      action={action}
    >
      {validUntil !== null && validUntil < getToday(now) && <Badge tone="danger" label={t('documents.expired')} />}
      {children}
    </FileRow>
  );
}
