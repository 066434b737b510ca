import { redactText } from '@fach/domain/monitoring/redact-text';

/** Copies listed properties only: database and SMTP errors carry row values and recipients in the others. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: redactText(String(error)) };
  }
  return {
    type: error.name,
    message: redactText(error.message),
    code: 'code' in error ? error.code : undefined,
    stack: redactText(error.stack ?? ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
