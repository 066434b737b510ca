import { type Config, s3ConfigSchema } from '../config.ts';
import type { FileStore } from '../ports/file-store.ts';
import { createDirectoryFileStore } from './directory-file-store.ts';

export async function createFileStore(config: Config): Promise<FileStore> {
  if (config.FILE_DIRECTORY !== undefined) {
    return createDirectoryFileStore(config.FILE_DIRECTORY);
  }
  const { createS3FileStore } = await import('./s3-file-store.ts');
  return createS3FileStore(s3ConfigSchema.parse(config));
}
