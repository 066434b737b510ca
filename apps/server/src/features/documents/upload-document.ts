import { randomUUID } from 'node:crypto';
import { type DocumentUploadFields, MAX_DOCUMENT_COUNT } from '@fach/domain/documents/document-schemas';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { storeUpload } from '../files/store-upload.ts';
import { lockProfile } from '../profiles/lock-profile.ts';
import { prepareDocumentFiles } from './prepare-document-files.ts';

async function isDocumentIdTaken(database: Database, documentId: string): Promise<boolean> {
  const document = await database.selectFrom('documents').select('id').where('id', '=', documentId).executeTakeFirst();
  return document !== undefined;
}

async function enforceDocumentLimit(transaction: Database, userId: string): Promise<void> {
  const documents = await transaction.selectFrom('documents').select('id').where('userId', '=', userId).execute();
  if (documents.length > MAX_DOCUMENT_COUNT) {
    throw new ApiError('limit_reached', `user ${userId} has MAX_DOCUMENT_COUNT ${MAX_DOCUMENT_COUNT} documents`, {
      limit: MAX_DOCUMENT_COUNT,
    });
  }
}

/** Returns the document's id. Repeating a request with the same `id` creates nothing. */
export async function uploadDocument(
  dependencies: Dependencies,
  userId: string,
  uploadPath: string,
  { id = randomUUID(), ...fields }: DocumentUploadFields,
): Promise<string> {
  // The daily upload limit does not count a repeated request, so it must not convert or store a file.
  if (await isDocumentIdTaken(dependencies.database, id)) {
    return id;
  }

  const { mimeType, file, thumbnail } = await prepareDocumentFiles(uploadPath);
  const { fileKey, sizeBytes } = file;
  const thumbnailKey = thumbnail?.fileKey ?? null;
  const uploadedAt = dependencies.clock.getNow();

  await storeUpload(dependencies, userId, thumbnail ? [file, thumbnail] : [file], async (transaction) => {
    // The lock serializes a user's uploads, so that each one counts the documents of the others.
    await lockProfile(transaction, userId);
    const insertedDocument = await transaction
      .insertInto('documents')
      .values({ ...fields, id, userId, fileKey, thumbnailKey, mimeType, sizeBytes, uploadedAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedDocument) {
      return 'duplicate';
    }
    await enforceDocumentLimit(transaction, userId);
    return 'saved';
  });
  return id;
}
