import type { MimeType } from './file-schemas.ts';

const EXTENSIONS: Record<MimeType, string> = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

/** Path separators, the characters that Windows reserves, control characters and bidirectional overrides. */
const UNSAFE_CHARACTER_PATTERN = /[\s/\\:*?"<>|\p{Cc}\p{Cf}]+/gu;

/** File systems allow 255 bytes, and a code point takes up to 4 in UTF-8. */
const MAX_BASE_NAME_CODE_POINTS = 60;

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.(pdf|jpe?g|png)$/i, '');
}

/** Returns a file name that every platform accepts. `title` keeps its letters, including those outside ASCII. */
export function buildFileName(title: string, mimeType: MimeType): string {
  const safeTitle = removeFileExtension(title)
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/^[. ]+/, '');
  const baseName = Array.from(safeTitle).slice(0, MAX_BASE_NAME_CODE_POINTS).join('').trim();
  return `${baseName || 'document'}.${EXTENSIONS[mimeType]}`;
}

export function buildCvFileName(displayName: string | null): string {
  return buildFileName(`CV ${displayName ?? ''}`, 'application/pdf');
}
