import type { FieldErrorCode } from '@fach/domain/errors/field-errors';
import type { ErrorCode, ProblemDetails } from '@fach/domain/errors/problem-details';

type ProblemExtensions = Omit<ProblemDetails, 'status' | 'title' | 'detail' | 'code'>;

/** An error that the client receives as problem details. `cause` is logged and never sent. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly extensions: ProblemExtensions;

  constructor(code: ErrorCode, detail: string, { cause, ...extensions }: ProblemExtensions & ErrorOptions = {}) {
    super(detail, { cause });
    this.code = code;
    this.extensions = extensions;
  }
}

/** Also stands for a resource that exists and that the caller may not see. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} was not found`);
}

export function createFieldError(path: string, code: FieldErrorCode): ApiError {
  return new ApiError('validation_failed', `${path}: ${code}`, { errors: [{ path, code }] });
}
