import { createPageSchema, pageQuerySchema } from '@fach/domain/pagination/page-schemas';
import { savedOfferParamsSchema, savedOfferSchema } from '@fach/domain/saved-offers/saved-offer-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { saveOffer } from './save-offer.ts';
import { deleteSavedOffer, listSavedOffers } from './saved-offer-queries.ts';

export function registerSavedOfferRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/saved-offers', {
    config: { access: 'tradesperson' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(savedOfferSchema) } },
    handler: (request) => listSavedOffers(dependencies, getUser(request), request.query.cursor),
  });

  server.put('/saved-offers/:offerId', {
    config: { access: 'tradesperson' },
    schema: { params: savedOfferParamsSchema, response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await saveOffer(dependencies, getUser(request).id, request.params.offerId);
      return reply.code(204).send();
    },
  });

  server.delete('/saved-offers/:offerId', {
    config: { access: 'tradesperson' },
    schema: { params: savedOfferParamsSchema, response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await deleteSavedOffer(dependencies.database, getUser(request).id, request.params.offerId);
      return reply.code(204).send();
    },
  });
}
