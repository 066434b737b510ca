import { candidateSearchQuerySchema } from '@fach/domain/candidates/candidate-filters';
import { candidateListItemSchema, candidateSchema } from '@fach/domain/candidates/candidate-schemas';
import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { openCandidate } from './open-candidate.ts';
import { searchCandidates } from './search-candidates.ts';

export function registerCandidateRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/candidates', {
    config: { access: 'company' },
    schema: { querystring: candidateSearchQuerySchema, response: { 200: createPageSchema(candidateListItemSchema) } },
    handler: (request) => searchCandidates(dependencies, getUser(request).id, request.query),
  });

  server.get('/candidates/:id', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, response: { 200: candidateSchema } },
    handler: (request) => openCandidate(dependencies, getUser(request).id, request.params.id),
  });
}
