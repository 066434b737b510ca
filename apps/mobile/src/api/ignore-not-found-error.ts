import { hasErrorCode } from './api-errors.ts';

/** For a deletion, where a 404 means that an earlier request succeeded and its response was lost. */
export function ignoreNotFoundError(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
