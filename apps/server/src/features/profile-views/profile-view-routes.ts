import { createPageSchema, pageQuerySchema } from '@fach/domain/pagination/page-schemas';
import { profileViewSchema } from '@fach/domain/profile-views/profile-view-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { listProfileViews } from './profile-view-queries.ts';

export function registerProfileViewRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/me/profile-views', {
    config: { access: 'tradesperson' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(profileViewSchema) } },
    handler: (request) => listProfileViews(dependencies, getUser(request).id, request.query.cursor),
  });
}
