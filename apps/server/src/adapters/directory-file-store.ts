import { mkdir, open, opendir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore, StoredFile } from '../ports/file-store.ts';

function ignoreMissingFileError(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
    return null;
  }
  throw error;
}

/** Flushing a new file does not make its directory entry durable. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform !== 'win32') {
    await using directoryHandle = await open(directory);
    await directoryHandle.sync();
  }
}

export function createDirectoryFileStore(directory: string): FileStore {
  function deleteFile(fileKey: string): Promise<void> {
    return rm(path.join(directory, fileKey), { force: true });
  }

  return {
    deleteFile,

    async putFile(fileKey, content) {
      await mkdir(directory, { recursive: true, mode: 0o700 });
      try {
        await writeFile(path.join(directory, fileKey), content, { mode: 0o600, flush: true });
        await flushDirectory(directory);
      } catch (error) {
        await deleteFile(fileKey);
        throw error;
      }
    },

    async getFile(fileKey) {
      const fileHandle = await open(path.join(directory, fileKey)).catch(ignoreMissingFileError);
      return fileHandle?.createReadStream() ?? null;
    },

    async *listFiles(): AsyncIterable<StoredFile> {
      const entries = await opendir(directory).catch(ignoreMissingFileError);
      for await (const entry of entries ?? []) {
        // Another process may have deleted the file since it was listed.
        const stats = await stat(path.join(directory, entry.name)).catch(ignoreMissingFileError);
        if (stats?.isFile()) {
          yield { fileKey: entry.name, modifiedAt: stats.mtime };
        }
      }
    },
  };
}
