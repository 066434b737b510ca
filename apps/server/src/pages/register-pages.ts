import fastifyAccepts from '@fastify/accepts';
import fastifyFormbody from '@fastify/formbody';
import fastifyHelmet from '@fastify/helmet';
import { html } from 'hono/html';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import type { ApiServer } from '../http/api-server.ts';
import { getProblemMessage } from './error-messages.ts';
import { getPageLocale } from './get-page-locale.ts';
import { PAGE_TEXTS } from './page-texts.ts';
import { recordPageError } from './record-page-error.ts';
import { sendPage } from './send-page.ts';
import { STYLE_SOURCE } from './stylesheet.ts';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: [STYLE_SOURCE],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** To a reader, a path with a malformed parameter, such as a truncated link, is a page that does not exist. */
function toPageError(error: Error): Error {
  const hasInvalidParams = 'validationContext' in error && error.validationContext === 'params';
  return hasInvalidParams ? new ApiError('not_found', error.message) : error;
}

/**
 * Calls `registerRoutes` in a scope for server-rendered pages. Its routes accept form bodies, send security headers,
 * render errors as pages, and are left out of `/openapi.json`.
 */
export function registerPages(
  server: ApiServer,
  { errorReporter }: Dependencies,
  registerRoutes: (pages: ApiServer) => void | Promise<void>,
): void {
  server.register(async (pages: ApiServer) => {
    await pages.register(fastifyAccepts);
    await pages.register(fastifyFormbody);
    await pages.register(fastifyHelmet, {
      contentSecurityPolicy: CONTENT_SECURITY_POLICY,
      // The subdomains of PUBLIC_URL belong to other services.
      strictTransportSecurity: { includeSubDomains: false },
    });

    pages.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, hide: true };
    });

    pages.setErrorHandler<Error>((error, request, reply) => {
      const problem = recordPageError(toPageError(error), reply, errorReporter);
      const locale = getPageLocale(request);
      const title = PAGE_TEXTS[locale][problem.code === 'not_found' ? 'notFoundTitle' : 'errorTitle'];
      return sendPage(reply, { locale, title, content: html`<p>${getProblemMessage(problem, locale)}</p>` });
    });

    await registerRoutes(pages);
  });
}
