import {
  challengeInputSchema,
  challengeSchema,
  sessionInputSchema,
  sessionSchema,
} from '@fach/domain/sign-in/sign-in-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { getClientAddress } from '../../http/get-client-address.ts';
import { createChallenge } from './create-challenge.ts';
import { createSession } from './create-session.ts';
import { deleteSession } from './session-queries.ts';
import { verifySignInCode } from './verify-sign-in-code.ts';

export function registerSignInRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.post('/auth/challenges', {
    config: { access: 'public' },
    schema: { body: challengeInputSchema, response: { 201: challengeSchema } },
    handler: async (request, reply) => {
      const challenge = await createChallenge(dependencies, {
        ...request.body,
        clientAddress: getClientAddress(request),
      });
      return reply.code(201).send(challenge);
    },
  });

  server.post('/auth/sessions', {
    config: { access: 'public' },
    schema: { body: sessionInputSchema, response: { 201: sessionSchema } },
    handler: async (request, reply) => {
      const identity = await verifySignInCode(dependencies, request.body);
      return reply.code(201).send(await createSession(dependencies, identity));
    },
  });

  server.delete('/auth/sessions/current', {
    config: { access: 'session' },
    schema: { response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await deleteSession(dependencies.database, getUser(request).sessionId);
      return reply.code(204).send();
    },
  });
}
