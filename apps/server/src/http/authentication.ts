import type { Role } from '@fach/domain/accounts/account-schemas';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies.ts';
import type { SessionUser, SessionUserLoader } from '../features/sign-in/session-queries.ts';
import { createSessionTokenVerifier } from '../features/sign-in/session-token.ts';
import { ApiError } from './api-error.ts';
import type { ApiServer } from './api-server.ts';

/**
 * Who may call a route:
 * - `public`: anyone; a token is ignored.
 * - `optional`: anyone; a token identifies the caller and must be valid.
 * - `session`: any valid session, even of a suspended account or one without a role.
 * - `authenticated`: an account that is not suspended.
 * - a role: such an account with that role.
 */
export type Access = 'public' | 'optional' | 'session' | 'authenticated' | Role;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    user: SessionUser | null;
  }
}

export function registerAuthentication(
  server: ApiServer,
  dependencies: Dependencies,
  sessionUserLoader: SessionUserLoader,
): void {
  const verifySessionToken = createSessionTokenVerifier(dependencies.config.APP_SECRET);

  async function authenticateUser(authorization = ''): Promise<SessionUser> {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    const sessionId = token && verifySessionToken(token);
    const user = sessionId && (await sessionUserLoader.findSessionUser(sessionId));
    if (!user) {
      throw new ApiError('unauthenticated', 'the bearer token is missing, invalid, expired or revoked');
    }
    return user;
  }

  server.decorateRequest('user', null);

  server.addHook('onRoute', (route) => {
    if (!route.config?.access && route.method !== 'OPTIONS') {
      throw new Error(`route ${String(route.method)} ${route.url} does not declare config.access`);
    }
  });

  server.addHook('onRequest', async (request) => {
    // Only the not-found handler and OPTIONS routes have no `access`.
    const { access = 'public' } = request.routeOptions.config;
    const { authorization } = request.headers;
    if (access === 'public' || (access === 'optional' && authorization === undefined)) {
      return;
    }
    request.user = await authenticateUser(authorization);
    authorizeUser(request.user, access);
  });
}

function authorizeUser(user: SessionUser, access: Access): void {
  if (user.suspendedAt !== null && access !== 'session') {
    throw new ApiError('account_suspended', `user ${user.id} is suspended`);
  }
  if ((access === 'tradesperson' || access === 'company') && user.role !== access) {
    throw new ApiError('forbidden', `the route requires role ${access}, and the user has role ${String(user.role)}`);
  }
}

/** Returns the caller of a route that requires a session. */
export function getUser(request: FastifyRequest): SessionUser {
  if (!request.user) {
    throw new Error(`getUser was called in route ${String(request.routeOptions.url)}, which requires no session`);
  }
  return request.user;
}
