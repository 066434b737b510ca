import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import { messageSchema, newMessageSchema, readMarkerSchema } from '@fach/domain/messages/message-schemas';
import { createPageSchema, pageQuerySchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { markMessagesRead } from './mark-messages-read.ts';
import { listMessages } from './message-queries.ts';
import { sendMessage } from './send-message.ts';
import { getThread } from './thread-queries.ts';

export function registerMessageRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/applications/:id/messages', {
    config: { access: 'authenticated' },
    schema: {
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(messageSchema) },
    },
    handler: async (request) => {
      await getThread(dependencies.database, getUser(request), request.params.id);
      return listMessages(dependencies.database, request.params.id, request.query.cursor);
    },
  });

  server.post('/applications/:id/messages', {
    config: { access: 'authenticated' },
    schema: { params: idParamsSchema, body: newMessageSchema, response: { 201: messageSchema } },
    handler: async (request, reply) => {
      const message = await sendMessage(dependencies, getUser(request), request.params.id, request.body);
      return reply.code(201).send(message);
    },
  });

  server.post('/applications/:id/messages/read', {
    config: { access: 'authenticated' },
    schema: { params: idParamsSchema, body: readMarkerSchema },
    handler: async (request, reply) => {
      await markMessagesRead(dependencies, getUser(request), request.params.id, request.body.lastMessageId);
      return reply.code(204).send();
    },
  });
}
