import { candidateListItemSchema } from '@fach/domain/candidates/candidate-schemas';
import { idSchema } from '@fach/domain/ids/id-schemas';
import { createPageSchema, pageQuerySchema } from '@fach/domain/pagination/page-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { saveCandidate } from './save-candidate.ts';
import { deleteSavedCandidate, listSavedCandidates } from './saved-candidate-queries.ts';

const paramsSchema = z.object({ candidateId: idSchema });

export function registerSavedCandidateRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/saved-candidates', {
    config: { access: 'company' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(candidateListItemSchema) } },
    handler: (request) => listSavedCandidates(dependencies, getUser(request).id, request.query.cursor),
  });

  server.put('/saved-candidates/:candidateId', {
    config: { access: 'company' },
    schema: { params: paramsSchema },
    handler: async (request, reply) => {
      await saveCandidate(dependencies, getUser(request).id, request.params.candidateId);
      return reply.code(204).send();
    },
  });

  server.delete('/saved-candidates/:candidateId', {
    config: { access: 'company' },
    schema: { params: paramsSchema },
    handler: async (request, reply) => {
      await deleteSavedCandidate(dependencies.database, getUser(request).id, request.params.candidateId);
      return reply.code(204).send();
    },
  });
}
