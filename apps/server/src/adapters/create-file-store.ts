import { type Config, s3ConfigSchema } from '../config.ts';
import type { FileStore } from '../ports/file-store.ts';
import { createDirectoryFileStore } from './directory-file-store.ts';
import { createS3FileStore } from './s3-file-store.ts';

export function createFileStore(config: Config): FileStore {
  return config.FILE_DIRECTORY === undefined
    ? createS3FileStore(s3ConfigSchema.parse(config))
    : createDirectoryFileStore(config.FILE_DIRECTORY);
}
