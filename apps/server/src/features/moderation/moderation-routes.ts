import fastifyCookie from '@fastify/cookie';
import fastifyCsrfProtection from '@fastify/csrf-protection';
import type { Dependencies } from '../../dependencies.ts';
import { deriveKey } from '../../derive-key.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { registerPages } from '../../pages/register-pages.ts';
import { COOKIE_OPTIONS, findOperatorEmail } from './operator-sessions.ts';
import { registerAccountPages } from './pages/account-pages.ts';
import { registerLogPage } from './pages/log-page.ts';
import { registerOfferPage } from './pages/offer-page.ts';
import { registerReportPages } from './pages/report-pages.ts';
import { registerSearchPage } from './pages/search-page.ts';
import { registerSignInPages } from './pages/sign-in-pages.ts';
import { registerVerificationPages } from './pages/verification-pages.ts';

/** Every route of this scope requires an operator's session. */
function registerOperatorPages(pages: ApiServer, dependencies: Dependencies): void {
  pages.decorateRequest('operatorEmail', '');
  pages.addHook('onRequest', async (request, reply) => {
    const operatorEmail = await findOperatorEmail(dependencies, request);
    if (operatorEmail === undefined) {
      return reply.redirect('/moderation/sign-in', 303);
    }
    request.setDecorator('operatorEmail', operatorEmail);
    return undefined;
  });

  registerAccountPages(pages, dependencies);
  registerLogPage(pages, dependencies);
  registerOfferPage(pages, dependencies);
  registerReportPages(pages, dependencies);
  registerSearchPage(pages, dependencies);
  registerVerificationPages(pages, dependencies);
}

/** These routes declare `access: 'public'`, because they ignore bearer tokens and have a sign-in of their own. */
export function registerModerationRoutes(server: ApiServer, dependencies: Dependencies): void {
  registerPages(server, dependencies, async (pages) => {
    await pages.register(fastifyCookie, { secret: deriveKey(dependencies.config.APP_SECRET, 'operator-cookie') });
    await pages.register(fastifyCsrfProtection, { cookieKey: '__Host-csrf-secret', cookieOpts: COOKIE_OPTIONS });

    pages.addHook('preValidation', (request, reply, done) => {
      reply.header('cache-control', 'no-store');
      if (request.method === 'POST') {
        pages.csrfProtection(request, reply, done);
      } else {
        done();
      }
    });

    registerSignInPages(pages, dependencies);
    await pages.register((operatorPages: ApiServer, _options, done) => {
      registerOperatorPages(operatorPages, dependencies);
      done();
    });
  });
}
