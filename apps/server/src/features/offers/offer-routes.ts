import { companySchema } from '@fach/domain/companies/company-schemas';
import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import {
  closeOptionsSchema,
  newOfferSchema,
  offerInputSchema,
  offerSchema,
  ownOfferQuerySchema,
  ownOfferSummarySchema,
} from '@fach/domain/offers/offer-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { closeOffer } from './close-offer.ts';
import { editOffer } from './edit-offer.ts';
import { extendOffer } from './extend-offer.ts';
import { getOfferCompany } from './get-offer-company.ts';
import { getOffer, listOwnOffers } from './offer-queries.ts';
import { publishOffer } from './publish-offer.ts';
import { reopenOffer } from './reopen-offer.ts';

export function registerOfferRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.post('/offers', {
    config: { access: 'company' },
    schema: { body: newOfferSchema, response: { 201: offerSchema } },
    handler: async (request, reply) => {
      const offerId = await publishOffer(dependencies, getUser(request).id, request.body);
      return reply.code(201).send(await getOffer(dependencies, request.user, offerId));
    },
  });

  server.get('/offers/:id', {
    config: { access: 'optional' },
    schema: { params: idParamsSchema, response: { 200: offerSchema } },
    handler: (request) => getOffer(dependencies, request.user, request.params.id),
  });

  server.get('/offers/:id/company', {
    config: { access: 'optional' },
    schema: { params: idParamsSchema, response: { 200: companySchema } },
    handler: (request) => getOfferCompany(dependencies, request.user, request.params.id),
  });

  server.put('/offers/:id', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, body: offerInputSchema, response: { 200: offerSchema } },
    handler: async (request) => {
      await editOffer(dependencies, getUser(request).id, request.params.id, request.body);
      return getOffer(dependencies, request.user, request.params.id);
    },
  });

  server.post('/offers/:id/close', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, body: closeOptionsSchema.nullish(), response: { 200: offerSchema } },
    handler: async (request) => {
      await closeOffer(dependencies, getUser(request).id, request.params.id, request.body ?? undefined);
      return getOffer(dependencies, request.user, request.params.id);
    },
  });

  server.post('/offers/:id/reopen', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, response: { 200: offerSchema } },
    handler: async (request) => {
      await reopenOffer(dependencies, getUser(request).id, request.params.id);
      return getOffer(dependencies, request.user, request.params.id);
    },
  });

  server.post('/offers/:id/extend', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, response: { 200: offerSchema } },
    handler: async (request) => {
      await extendOffer(dependencies, getUser(request).id, request.params.id);
      return getOffer(dependencies, request.user, request.params.id);
    },
  });

  server.get('/me/offers', {
    config: { access: 'company' },
    schema: { querystring: ownOfferQuerySchema, response: { 200: createPageSchema(ownOfferSummarySchema) } },
    handler: (request) => listOwnOffers(dependencies, getUser(request), request.query),
  });
}
