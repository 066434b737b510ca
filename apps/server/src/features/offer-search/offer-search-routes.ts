import { offerSearchQuerySchema } from '@fach/domain/offer-search/offer-filters';
import { offerSummarySchema } from '@fach/domain/offers/offer-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { searchOffers } from './search-offers.ts';

export function registerOfferSearchRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/offers', {
    config: { access: 'optional' },
    schema: { querystring: offerSearchQuerySchema, response: { 200: createPageSchema(offerSummarySchema) } },
    handler: (request) => searchOffers(dependencies, request.user, request.query),
  });
}
