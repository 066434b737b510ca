import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './api-error.ts';
import type { ApiServer } from './api-server.ts';

const MAX_WAITING_QUERY_COUNT = 200;

// Numeric collation compares each part of a version as a number, so 1.10.0 follows 1.9.0.
const VERSION_COLLATOR = new Intl.Collator('en', { numeric: true });

function findAdmissionError(
  request: FastifyRequest,
  { config, countWaitingQueries }: Dependencies,
): ApiError | undefined {
  // A refused health check would make the load balancer move this load to the other processes.
  const isHealthCheck = request.routeOptions.url?.startsWith('/health/');
  const waitingQueryCount = countWaitingQueries();
  if (waitingQueryCount >= MAX_WAITING_QUERY_COUNT && !isHealthCheck) {
    return new ApiError('server_overloaded', `${waitingQueryCount} queries are waiting for a connection`, {
      retryAfterSeconds: 1,
    });
  }
  const appVersion = request.headers['x-app-version'];
  if (
    config.MIN_APP_VERSION &&
    typeof appVersion === 'string' &&
    VERSION_COLLATOR.compare(appVersion, config.MIN_APP_VERSION) < 0
  ) {
    return new ApiError('app_update_required', `x-app-version is below the minimum ${config.MIN_APP_VERSION}`);
  }
  return undefined;
}

/** Refuses a request before it causes any work, if the server is overloaded or the app is too old. */
export function registerAdmissionChecks(server: ApiServer, dependencies: Dependencies): void {
  server.addHook('onRequest', (request, _reply, done) => {
    done(findAdmissionError(request, dependencies));
  });
}
