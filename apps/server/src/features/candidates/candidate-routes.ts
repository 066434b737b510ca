import { candidateSchema } from '@fach/domain/candidates/candidate-schemas';
import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { getCandidate } from './candidate-queries.ts';

export function registerCandidateRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/candidates/:id', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, response: { 200: candidateSchema } },
    handler: (request) => getCandidate(dependencies, getUser(request).id, request.params.id),
  });
}
