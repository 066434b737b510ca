import { fastify } from 'fastify';
import { expect, it } from 'vitest';
import { createUser } from '../../test/factories/account-factories.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { createServer } from '../create-server.ts';
import { createSessionUserLoader } from '../features/sign-in/session-queries.ts';
import { signSessionToken } from '../features/sign-in/session-token.ts';
import { registerAuthentication } from './authentication.ts';

const server = await setUpTestServer();

it('refuses to register a route that does not declare its access', () => {
  const httpServer = fastify();
  registerAuthentication(httpServer, server.dependencies, createSessionUserLoader(server.dependencies));

  expect(() => httpServer.get('/undeclared', () => 'body')).toThrow('does not declare config.access');
});

it.each([undefined, 'not-a-token'])('returns 401 for the token %s', async (token) => {
  const response = await server.createClient(token).get('/me');

  expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
});

it('returns 401 for a token that another secret signed', async () => {
  await createUser(server);
  const session = await server.database.selectFrom('sessions').select('id').executeTakeFirst();

  const response = await server.createClient(signSessionToken('other-secret', session.id)).get('/me');

  expect(response.status).toBe(401);
});

it('returns 401 after sign-out', async () => {
  const { client } = await createUser(server);
  await client.delete('/auth/sessions/current');

  expect((await client.get('/me')).status).toBe(401);
});

it('gives each of several simultaneous requests its own session', async () => {
  const users = [await createUser(server), await createUser(server), await createUser(server)];
  await users[1].client.delete('/auth/sessions/current');
  await using httpServer = createServer(server.dependencies);

  const responses = await Promise.all(
    users.map(({ token }) => httpServer.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } })),
  );

  expect(responses.map((response) => response.json())).toMatchObject([
    { id: users[0].id },
    { code: 'unauthenticated' },
    { id: users[2].id },
  ]);
});

it.each([
  [179, 200],
  [180, 401],
])('answers a session that is %i days old with %i', async (days, expectedStatus) => {
  const { client } = await createUser(server);
  server.clock.advanceTime({ days });

  expect((await client.get('/me')).status).toBe(expectedStatus);
});

it('returns 401 for an invalid token on a route that needs none', async () => {
  expect((await server.createClient('not-a-token').get('/offers')).status).toBe(401);
});

it('returns 403 for the wrong role', async () => {
  const { client } = await createUser(server, { role: 'tradesperson' });

  expect((await client.get('/me/offers')).body).toMatchObject({ status: 403, code: 'forbidden' });
});
