import type { Readable } from 'node:stream';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { FileStore } from '../../ports/file-store.ts';

export async function openStoredFile(fileStore: FileStore, fileKey: string): Promise<Readable> {
  const content = await fileStore.getFile(fileKey).catch((error: unknown) => {
    throw new ApiError('storage_unavailable', `the file store failed to read file ${fileKey}`, { cause: error });
  });
  if (!content) {
    throw createNotFoundError('file', fileKey);
  }
  return content;
}
