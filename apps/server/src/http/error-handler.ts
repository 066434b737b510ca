import { STATUS_CODES } from 'node:http';
import { ERROR_STATUSES, type ProblemDetails } from '@fach/domain/errors/problem-details';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailableError } from '../database/is-database-unavailable-error.ts';
import type { ErrorReporter } from '../ports/error-reporter.ts';
import { ApiError } from './api-error.ts';

const FOREIGN_KEY_VIOLATION = '23503';

function toApiError(error: Error, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Fastify and its plugins set statusCode on the errors that a malformed request causes.
  const statusCode = 'statusCode' in error ? Number(error.statusCode) : 500;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new ApiError('body_too_large', `request body exceeds ${limit} bytes`, { limit });
  }
  if (statusCode < 500) {
    return new ApiError(statusCode === 403 ? 'forbidden' : 'validation_failed', error.message);
  }
  if ('code' in error && error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found', 'a referenced record was deleted during the request');
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('database_unavailable', 'the database is unreachable or exceeded its timeout');
  }
  return new ApiError('internal_error', `request ${request.id} failed unexpectedly`);
}

/** Logs and reports `error` as its status requires, and returns what the client may learn of it. */
export function recordError(error: Error, request: FastifyRequest, errorReporter: ErrorReporter): ProblemDetails {
  const { code, message, extensions } = toApiError(error, request);
  const status = ERROR_STATUSES[code];
  if (status >= 500 && code !== 'server_overloaded') {
    request.log.error({ err: error, code }, 'request failed');
  }
  if (code === 'internal_error') {
    errorReporter.reportError(error, { userId: request.user?.id });
  }
  return { status, title: STATUS_CODES[status] ?? code, detail: message, code, ...extensions };
}

export function createErrorHandler(
  errorReporter: ErrorReporter,
): (error: Error, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const problem = recordError(error, request, errorReporter);
    if (problem.retryAfterSeconds !== undefined) {
      reply.header('retry-after', problem.retryAfterSeconds);
    }
    reply.code(problem.status).type('application/problem+json').send(problem);
  };
}
