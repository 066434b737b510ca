import type { Readable } from 'node:stream';

export interface FileStore {
  putFile: (fileKey: string, content: Readable) => Promise<void>;
  deleteFile: (fileKey: string) => Promise<void>;
}
