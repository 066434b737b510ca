import { MAX_FILE_BYTES, MAX_FILE_MEBIBYTES } from '@fach/domain/files/file-schemas';
import type { TFunction } from 'i18next';
import type { PickedFile } from '../../ports/file-picker.ts';

/** Returns the message for a size that the server would refuse. */
export function getFileSizeError({ sizeBytes }: PickedFile, t: TFunction): string | undefined {
  if (sizeBytes === 0) return t('errors.fields.empty_file');
  if (sizeBytes > MAX_FILE_BYTES) return t('errors.codes.file_too_large', { megabytes: MAX_FILE_MEBIBYTES });
  return undefined;
}
