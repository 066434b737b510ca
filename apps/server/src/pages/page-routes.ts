import type { Dependencies } from '../dependencies.ts';
import type { ApiServer } from '../http/api-server.ts';
import { registerAppLinkRoutes } from './app-link-routes.ts';
import { registerOfferPageRoutes } from './offer/offer-page-routes.ts';
import { registerPages } from './register-pages.ts';
import { registerSitemapRoutes } from './sitemap/sitemap-routes.ts';

export function registerPageRoutes(server: ApiServer, dependencies: Dependencies): void {
  registerPages(server, dependencies, (pages) => {
    registerAppLinkRoutes(pages, dependencies);
    registerOfferPageRoutes(pages, dependencies);
    registerSitemapRoutes(pages, dependencies);
  });
}
