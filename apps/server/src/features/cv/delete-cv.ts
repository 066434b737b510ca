import type { Database } from '../../database/database.ts';
import { enqueueFileDeletion } from '../files/delete-unreferenced-files.ts';

/** The stored file remains while an application refers to it. */
export async function deleteCv(transaction: Database, userId: string): Promise<void> {
  const cvFile = await transaction
    .deleteFrom('cvFiles')
    .where('userId', '=', userId)
    .returning('fileKey')
    .executeTakeFirst();
  if (cvFile) {
    await enqueueFileDeletion(transaction, [cvFile.fileKey]);
  }
}
