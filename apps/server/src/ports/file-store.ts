import type { Readable } from 'node:stream';

export interface StoredFile {
  fileKey: string;
  modifiedAt: Date;
}

/** Private storage for immutable files. A `fileKey` is a UUID that is written once. */
export interface FileStore {
  /** Resolves once the file is durable. If `content` or the write fails, it rejects and stores nothing. */
  putFile: (fileKey: string, content: Readable, sizeBytes: number) => Promise<void>;
  /** Resolves to `null` if the file does not exist. */
  getFile: (fileKey: string) => Promise<Readable | null>;
  /** Succeeds if the file does not exist. */
  deleteFile: (fileKey: string) => Promise<void>;
  listFiles: () => AsyncIterable<StoredFile>;
}
