import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import type { FileStore } from '../../ports/file-store.ts';
import { enqueueFileDeletion } from './delete-unreferenced-files.ts';
import type { NewFile } from './new-file.ts';

const UPLOAD_LIMIT: RateLimit = { name: 'uploads_per_day', maxCount: 100, window: { days: 1 } };

async function putFile(fileStore: FileStore, { fileKey, sizeBytes, openContent }: NewFile): Promise<void> {
  await using content = openContent();
  try {
    await fileStore.putFile(fileKey, content, sizeBytes);
  } catch (error) {
    throw new ApiError('storage_unavailable', `the file store failed to write file ${fileKey}`, { cause: error });
  }
}

/**
 * Stores `files` and then commits `saveRecord`, so that no record ever refers to a missing file.
 * If `saveRecord` returns `duplicate`, `files` are deleted and the upload does not count towards UPLOAD_LIMIT.
 */
export async function storeUpload(
  { database, fileStore, clock }: Dependencies,
  userId: string,
  files: NewFile[],
  saveRecord: (transaction: Database) => Promise<'saved' | 'duplicate'>,
): Promise<void> {
  const storedKeys: string[] = [];
  try {
    for (const file of files) {
      await putFile(fileStore, file);
      storedKeys.push(file.fileKey);
    }
    await database.transaction().execute(async (transaction) => {
      const result = await saveRecord(transaction);
      if (result === 'duplicate') {
        await enqueueFileDeletion(transaction, storedKeys);
      } else {
        await consumeRateLimit(transaction, UPLOAD_LIMIT, userId, clock.getNow());
      }
    });
  } catch (error) {
    // After any other error the commit may have succeeded. `purge_orphaned_files` deletes whatever remains here.
    if (error instanceof ApiError) {
      await Promise.allSettled(storedKeys.map((fileKey) => fileStore.deleteFile(fileKey)));
    }
    throw error;
  }
}
