import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../ports/file-store.ts';

export function createDirectoryFileStore(directory: string): FileStore {
  return {
    async putFile(fileKey, content) {
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(path.join(directory, fileKey), content, { mode: 0o600, flush: true });
    },
    deleteFile: (fileKey) => rm(path.join(directory, fileKey), { force: true }),
  };
}
