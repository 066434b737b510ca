import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import {
  invitationQuerySchema,
  invitationSchema,
  newInvitationSchema,
} from '@fach/domain/invitations/invitation-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { declineInvitation } from './decline-invitation.ts';
import { getInvitation, listInvitations } from './invitation-queries.ts';
import { inviteCandidate } from './invite-candidate.ts';

export function registerInvitationRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/invitations', {
    config: { access: 'authenticated' },
    schema: { querystring: invitationQuerySchema, response: { 200: createPageSchema(invitationSchema) } },
    handler: (request) => listInvitations(dependencies, getUser(request), request.query),
  });

  server.post('/invitations', {
    config: { access: 'company' },
    schema: { body: newInvitationSchema, response: { 201: invitationSchema } },
    handler: async (request, reply) => {
      const company = getUser(request);
      const invitationId = await inviteCandidate(dependencies, company.id, request.body);
      return reply.code(201).send(await getInvitation(dependencies, company, invitationId));
    },
  });

  server.post('/invitations/:id/decline', {
    config: { access: 'tradesperson' },
    schema: { params: idParamsSchema, response: { 200: invitationSchema } },
    handler: async (request) => {
      const tradesperson = getUser(request);
      await declineInvitation(dependencies, tradesperson.id, request.params.id);
      return getInvitation(dependencies, tradesperson, request.params.id);
    },
  });
}
