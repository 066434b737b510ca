import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';

/** Content that is not stored yet, with the key that it will have. */
export interface NewFile {
  fileKey: string;
  sizeBytes: number;
  openContent: () => Readable;
}

export function createFileFromPath(filePath: string, sizeBytes: number): NewFile {
  return { fileKey: randomUUID(), sizeBytes, openContent: () => createReadStream(filePath) };
}

export function createFileFromBuffer(content: Buffer): NewFile {
  return { fileKey: randomUUID(), sizeBytes: content.length, openContent: () => Readable.from(content) };
}
