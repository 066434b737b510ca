import { setTimeout as wait } from 'node:timers/promises';
import { ApiError } from './api-error.ts';
import type { ApiServer } from './api-server.ts';

/**
 * Returns a function that stops `server` without failing a request. For `delaySeconds` the server keeps serving
 * and reports that it is not ready, so that a load balancer removes it. Then it waits for the requests in progress.
 */
export function registerDraining(server: ApiServer, delaySeconds: number): () => Promise<void> {
  let isDraining = false;

  server.addHook('onRequest', (request, _reply, done) => {
    const isRefused = isDraining && request.routeOptions.url === '/health/ready';
    done(isRefused ? new ApiError('server_overloaded', 'the process is shutting down') : undefined);
  });

  server.addHook('onSend', (_request, reply, payload, done) => {
    if (isDraining) {
      reply.header('connection', 'close');
    }
    done(null, payload);
  });

  return async () => {
    isDraining = true;
    await wait(delaySeconds * 1000);
    await server.close();
  };
}
