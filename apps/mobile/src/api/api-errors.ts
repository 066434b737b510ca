import { type ErrorCode, type ProblemDetails, problemDetailsSchema } from '@fach/domain/errors/problem-details';

/** The server responded with an error status. */
export class ApiError extends Error {
  readonly problem: ProblemDetails;

  constructor(problem: ProblemDetails) {
    super(`${problem.code}: ${problem.detail}`);
    this.problem = problem;
  }
}

/** No complete response arrived, so the server may or may not have processed the request. */
export class NetworkError extends Error {}

/** `responseText` is not problem details if a proxy produced the response. */
export function parseApiError(status: number, responseText: string): ApiError {
  try {
    return new ApiError(problemDetailsSchema.parse(JSON.parse(responseText)));
  } catch {
    return new ApiError({
      status,
      title: 'Error',
      code: 'internal_error',
      detail: `status ${status} without problem details`,
    });
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.problem.code);
}
