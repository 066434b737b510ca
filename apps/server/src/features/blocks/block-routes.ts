import { blockedUserSchema } from '@fach/domain/blocks/block-schemas';
import { idSchema } from '@fach/domain/ids/id-schemas';
import { createPageSchema, pageQuerySchema } from '@fach/domain/pagination/page-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { deleteBlock, listBlockedUsers } from './block-queries.ts';
import { blockUser } from './block-user.ts';

const blockParamsSchema = z.object({ userId: idSchema });

export function registerBlockRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/blocks', {
    config: { access: 'authenticated' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(blockedUserSchema) } },
    handler: (request) => listBlockedUsers(dependencies.database, getUser(request).id, request.query.cursor),
  });

  server.put('/blocks/:userId', {
    config: { access: 'authenticated' },
    schema: { params: blockParamsSchema, response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await blockUser(dependencies, getUser(request), request.params.userId);
      return reply.code(204).send();
    },
  });

  server.delete('/blocks/:userId', {
    config: { access: 'authenticated' },
    schema: { params: blockParamsSchema, response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await deleteBlock(dependencies.database, getUser(request).id, request.params.userId);
      return reply.code(204).send();
    },
  });
}
