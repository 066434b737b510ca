import { redactText } from '@fach/domain/monitoring/redact-text';
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';
import { serializeError } from './serialize-error.ts';

/** Logs a request's route pattern and not its URL, which can contain a signed token or search text. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** pino and Fastify use an error's message as `msg` when the call has none. */
function serializeMessage(message: unknown): string {
  return redactText(String(message));
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { req: serializeRequest, err: serializeError, msg: serializeMessage } },
    destination,
  );
}
