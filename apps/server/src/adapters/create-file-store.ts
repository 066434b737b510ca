// SKELETON
import type { Config } from '../config.ts';
import type { FileStore } from '../ports/file-store.ts';
import { createDirectoryFileStore } from './directory-file-store.ts';

export function createFileStore(config: Config): FileStore {
  if (config.FILE_DIRECTORY === undefined) {
    throw new Error('FILE_DIRECTORY is not set');
  }
  return createDirectoryFileStore(config.FILE_DIRECTORY);
}
