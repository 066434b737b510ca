import type { ProblemDetails } from '@fach/domain/errors/problem-details';
import type { FastifyReply } from 'fastify';
import { recordError } from '../http/error-handler.ts';
import type { ErrorReporter } from '../ports/error-reporter.ts';

/** Records `error` and sets the status and headers of `reply`. The caller sends the page. */
export function recordPageError(error: Error, reply: FastifyReply, errorReporter: ErrorReporter): ProblemDetails {
  const problem = recordError(error, reply.request, errorReporter);
  reply.code(problem.status);
  if (problem.retryAfterSeconds !== undefined) {
    reply.header('retry-after', problem.retryAfterSeconds);
  }
  return problem;
}
