import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { MimeType } from '@fach/domain/files/file-schemas';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../http/api-error.ts';

/** How much of each end of a file is read. It bounds the work that a crafted file can cause. */
const HEADER_BYTES = 64 * 1024;
const PDF_TRAILER_BYTES = 4096;

export function createUnreadableFileError(code: 'empty_file' | 'damaged_file', detail: string): ApiError {
  return new ApiError('unsupported_file_type', detail, { errors: [{ path: 'file', code }] });
}

async function hasPdfEndMarker(uploadPath: string, sizeBytes: number): Promise<boolean> {
  const trailer = await buffer(createReadStream(uploadPath, { start: Math.max(0, sizeBytes - PDF_TRAILER_BYTES) }));
  return trailer.includes('%%EOF');
}

/** Takes the type from the file's content, and throws unless it is one of `allowedMimeTypes`. */
export async function inspectUpload<AllowedMimeType extends MimeType>(
  uploadPath: string,
  allowedMimeTypes: readonly AllowedMimeType[],
): Promise<{ mimeType: AllowedMimeType; sizeBytes: number }> {
  const { size: sizeBytes } = await stat(uploadPath);
  if (sizeBytes === 0) {
    throw createUnreadableFileError('empty_file', 'the file has 0 bytes');
  }

  const detectedType = await fileTypeFromBuffer(await buffer(createReadStream(uploadPath, { end: HEADER_BYTES })));
  const mimeType = allowedMimeTypes.find((allowedMimeType) => allowedMimeType === detectedType?.mime);
  if (!mimeType) {
    throw new ApiError(
      'unsupported_file_type',
      `content type ${detectedType?.mime ?? 'unknown'} is not one of ${allowedMimeTypes.join(', ')}`,
    );
  }
  if (mimeType === 'application/pdf' && !(await hasPdfEndMarker(uploadPath, sizeBytes))) {
    throw createUnreadableFileError('damaged_file', 'the PDF is truncated: it does not end with %%EOF');
  }
  return { mimeType, sizeBytes };
}
