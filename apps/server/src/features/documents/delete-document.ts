import type { Database } from '../../database/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { enqueueFileDeletion } from '../files/delete-unreferenced-files.ts';

export async function deleteDocument(database: Database, userId: string, documentId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { fileKey, thumbnailKey } = await transaction
      .deleteFrom('documents')
      .where('id', '=', documentId)
      .where('userId', '=', userId)
      .returning(['fileKey', 'thumbnailKey'])
      .executeTakeFirstOrThrow(() => createNotFoundError('document', documentId));
    await enqueueFileDeletion(transaction, [fileKey, thumbnailKey]);
  });
}
