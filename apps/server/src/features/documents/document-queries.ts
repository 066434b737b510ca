import type { Document } from '@fach/domain/documents/document-schemas';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { canViewFile } from '../files/can-view-file.ts';
import { createDownloadLink } from '../files/download-links.ts';

type DocumentRow = Selectable<Tables['documents']>;

function toDocument(context: QueryContext, row: DocumentRow): Document {
  const { id, kind, title, validUntil, requiresApplication, mimeType, sizeBytes, uploadedAt, thumbnailKey } = row;
  const thumbnailUrl =
    thumbnailKey &&
    createDownloadLink(context, { fileKey: thumbnailKey, fileName: 'thumbnail.jpg', mimeType: 'image/jpeg' }).url;
  return { id, kind, title, validUntil, requiresApplication, mimeType, sizeBytes, uploadedAt, thumbnailUrl };
}

function selectDocuments(database: Database, userId: string): SelectQueryBuilder<Tables, 'documents', DocumentRow> {
  return database
    .selectFrom('documents')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('uploadedAt', 'desc')
    .orderBy('id');
}

export async function listOwnDocuments(context: QueryContext, userId: string): Promise<Document[]> {
  const rows = await selectDocuments(context.database, userId).execute();
  return rows.map((row) => toDocument(context, row));
}

/** Lists those of the candidate's documents that `companyId` may see. */
export async function listCandidateDocuments(
  context: QueryContext,
  companyId: string,
  candidateId: string,
): Promise<Document[]> {
  const rows = await selectDocuments(context.database, candidateId)
    .where(canViewFile('documents', companyId, context.clock.getNow()))
    .execute();
  return rows.map((row) => toDocument(context, row));
}

export async function getOwnDocument(context: QueryContext, userId: string, documentId: string): Promise<Document> {
  const row = await selectDocuments(context.database, userId)
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('document', documentId));
  return toDocument(context, row);
}
