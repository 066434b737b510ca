import { randomUUID } from 'node:crypto';
import { fastify, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies.ts';
import { createSessionUserLoader } from './features/sign-in/session-queries.ts';
import { registerAdmissionChecks } from './http/admission-checks.ts';
import { ApiError } from './http/api-error.ts';
import type { ApiServer } from './http/api-server.ts';
import { registerAuthentication } from './http/authentication.ts';
import { compileSerializer } from './http/compile-serializer.ts';
import { compileValidator } from './http/compile-validator.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { registerJsonResponseHook } from './http/json-response-hook.ts';
import { registerOpenApi } from './http/register-openapi.ts';
import { RequestLogController } from './logging/request-log-controller.ts';
import { registerRoutes } from './register-routes.ts';

const MAX_BODY_BYTES = 128 * 1024;
// Enough to receive a 10 MiB upload over a weak connection.
const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;

/** Routes load when the server starts, so a plugin that the caller registers before then applies to them. */
export function createServer(dependencies: Dependencies): ApiServer {
  const handleError = createErrorHandler(dependencies.errorReporter);
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: dependencies.config.TRUSTED_PROXIES,
    frameworkErrors: handleError,
    // A signed token in a path is longer than the default of 100 characters.
    routerOptions: { maxParamLength: 2000 },
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route matches the path`);
  });

  server.register(async (api: ApiServer) => {
    const sessionUserLoader = createSessionUserLoader(dependencies);
    registerAdmissionChecks(api, dependencies, sessionUserLoader);
    registerJsonResponseHook(api);
    registerAuthentication(api, dependencies, sessionUserLoader);
    await registerOpenApi(api);
    registerRoutes(api, dependencies);
  });
  return server;
}
