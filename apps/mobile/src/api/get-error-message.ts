import type { FieldError } from '@fach/domain/errors/field-errors';
import type { TFunction } from 'i18next';
import { ApiError, NetworkError } from './api-errors.ts';
import { UploadCancelledError } from './upload-cancelled-error.ts';

const BYTES_PER_MEBIBYTE = 1024 * 1024;

export function getFieldErrorMessage({ code, limit }: FieldError, t: TFunction): string {
  return t(`errors.fields.${code}`, { limit });
}

function formatDelay(seconds: number, t: TFunction): string {
  if (seconds <= 60) return t('errors.delay.seconds', { value: seconds });
  if (seconds <= 3600) return t('errors.delay.minutes', { value: Math.ceil(seconds / 60) });
  return t('errors.delay.hours', { value: Math.ceil(seconds / 3600) });
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof NetworkError) {
    return t('errors.network');
  }
  if (error instanceof UploadCancelledError) {
    return t('documents.uploadCancelled');
  }
  if (!(error instanceof ApiError)) {
    return t('errors.codes.internal_error');
  }

  // A refused file has a more exact cause than its problem's code.
  const fileError = error.problem.errors?.find(({ path }) => path === 'file');
  if (fileError) {
    return getFieldErrorMessage(fileError, t);
  }

  const { code, limit = 0, retryAfterSeconds = 0 } = error.problem;
  const values = { limit, delay: formatDelay(retryAfterSeconds, t), megabytes: Math.round(limit / BYTES_PER_MEBIBYTE) };
  return code === 'rate_limited' && limit <= 1 ? t('errors.tooSoon', values) : t(`errors.codes.${code}`, values);
}
