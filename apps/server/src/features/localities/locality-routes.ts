import { localityParamsSchema, localityQuerySchema, localitySchema } from '@fach/domain/localities/locality-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getLocality, listNearestLocality, searchLocalities } from './locality-queries.ts';

export function registerLocalityRoutes(server: ApiServer, { database }: Dependencies): void {
  server.get('/localities', {
    config: { access: 'public' },
    schema: { querystring: localityQuerySchema, response: { 200: createPageSchema(localitySchema) } },
    handler: async (request) => {
      const { searchText = '', latitude, longitude } = request.query;
      const items =
        latitude === undefined || longitude === undefined
          ? await searchLocalities(database, searchText)
          : await listNearestLocality(database, { latitude, longitude });
      return { items, nextCursor: null };
    },
  });

  server.get('/localities/:id', {
    config: { access: 'public' },
    schema: { params: localityParamsSchema, response: { 200: localitySchema } },
    handler: (request) => getLocality(database, request.params.id),
  });
}
