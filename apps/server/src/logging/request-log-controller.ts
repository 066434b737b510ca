import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Logs one line per request where Fastify logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, statusCode: reply.statusCode, responseTime: reply.elapsedTime };
    if (error) {
      request.log.error({ ...fields, err: error }, 'request errored');
    } else {
      request.log.info(fields, 'request completed');
    }
  }
}
