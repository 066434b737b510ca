import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import {
  qualificationInputSchema,
  qualificationParamsSchema,
  qualificationSchema,
} from '@fach/domain/qualifications/qualification-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { deleteQualification } from './delete-qualification.ts';
import { listQualifications } from './qualification-queries.ts';
import { saveQualification } from './save-qualification.ts';

export function registerQualificationRoutes(server: ApiServer, { database }: Dependencies): void {
  server.get('/me/qualifications', {
    config: { access: 'tradesperson' },
    schema: { response: { 200: createPageSchema(qualificationSchema) } },
    handler: async (request) => ({ items: await listQualifications(database, getUser(request).id), nextCursor: null }),
  });

  server.put('/me/qualifications/:code', {
    config: { access: 'tradesperson' },
    schema: {
      params: qualificationParamsSchema,
      body: qualificationInputSchema,
      response: { 200: qualificationSchema },
    },
    handler: (request) => saveQualification(database, getUser(request).id, { ...request.params, ...request.body }),
  });

  server.delete('/me/qualifications/:code', {
    config: { access: 'tradesperson' },
    schema: { params: qualificationParamsSchema, response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await deleteQualification(database, getUser(request).id, request.params.code);
      return reply.code(204).send();
    },
  });
}
