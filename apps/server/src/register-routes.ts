import type { Dependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/accounts/account-routes.ts';
import { registerApplicationRoutes } from './features/applications/application-routes.ts';
import { registerCandidateRoutes } from './features/candidates/candidate-routes.ts';
import { registerCompanyRoutes } from './features/companies/company-routes.ts';
import { registerOfferSearchRoutes } from './features/offer-search/offer-search-routes.ts';
import { registerOfferRoutes } from './features/offers/offer-routes.ts';
import { registerProfileRoutes } from './features/profiles/profile-routes.ts';
import { registerSignInRoutes } from './features/sign-in/sign-in-routes.ts';
import type { ApiServer } from './http/api-server.ts';
import { registerHealthRoutes } from './http/health-routes.ts';

export function registerRoutes(server: ApiServer, dependencies: Dependencies): void {
  registerAccountRoutes(server, dependencies);
  registerApplicationRoutes(server, dependencies);
  registerCandidateRoutes(server, dependencies);
  registerCompanyRoutes(server, dependencies);
  registerHealthRoutes(server, dependencies);
  registerOfferRoutes(server, dependencies);
  registerOfferSearchRoutes(server, dependencies);
  registerProfileRoutes(server, dependencies);
  registerSignInRoutes(server, dependencies);
}
