import type { DocumentKind } from '@fach/domain/documents/document-schemas';
import type { MimeType } from '@fach/domain/files/file-schemas';
import type { Timestamp } from '../../database/column-types.ts';

export interface DocumentTables {
  documents: {
    id: string;
    userId: string;
    kind: DocumentKind;
    title: string;
    validUntil: string | null;
    requiresApplication: boolean;
    fileKey: string;
    thumbnailKey: string | null;
    mimeType: MimeType;
    sizeBytes: number;
    uploadedAt: Timestamp;
  };
}
