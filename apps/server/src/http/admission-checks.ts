import type { FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';
import type { Dependencies } from '../dependencies.ts';
import type { SessionUserLoader } from '../features/sign-in/session-queries.ts';
import { ApiError } from './api-error.ts';
import type { ApiServer } from './api-server.ts';

const MAX_QUEUE_LENGTH = 200;

// Numeric collation compares each part of a version as a number, so 1.10.0 follows 1.9.0.
const VERSION_COLLATOR = new Intl.Collator('en', { numeric: true });

function findOverloadError(request: FastifyRequest, queueLength: number): ApiError | undefined {
  // A refused health check would make the load balancer move this load to the other processes.
  if (queueLength < MAX_QUEUE_LENGTH || request.routeOptions.url?.startsWith('/health/')) {
    return undefined;
  }
  return new ApiError('server_overloaded', `${queueLength} queries or session lookups are waiting for the database`, {
    retryAfterSeconds: 1,
  });
}

function findAppVersionError(request: FastifyRequest, config: Config): ApiError | undefined {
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
export function registerAdmissionChecks(
  server: ApiServer,
  dependencies: Dependencies,
  sessionUserLoader: SessionUserLoader,
): void {
  server.addHook('onRequest', (request, _reply, done) => {
    const queueLength = Math.max(dependencies.countWaitingQueries(), sessionUserLoader.countPendingLookups());
    done(findOverloadError(request, queueLength) ?? findAppVersionError(request, dependencies.config));
  });
}
