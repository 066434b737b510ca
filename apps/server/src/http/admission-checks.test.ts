import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createUser } from '../../test/factories/account-factories.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { createServer } from '../create-server.ts';
import { createConnectionPool, createDatabase } from '../database/database.ts';

const server = await setUpTestServer({ environment: { MIN_APP_VERSION: '1.10.0' } });

/** Sends 20 bursts of 20 requests while every connection of the pool is reserved, and returns their statuses. */
async function sendBurstsToExhaustedPool(headers) {
  const pool = createConnectionPool(server.config.DATABASE_URL, { timeoutSeconds: 0 });
  await using database = createDatabase(pool);
  const dependencies = { ...server.dependencies, database, countWaitingQueries: () => pool.stats.waiting };
  await using httpServer = createServer(dependencies);
  await httpServer.ready();
  const connections = await Promise.all(Array.from({ length: pool.options.max }, () => pool.reserve()));

  const responses = [];
  for (let burstIndex = 0; burstIndex < 20; burstIndex++) {
    responses.push(...Array.from({ length: 20 }, async () => httpServer.inject({ url: '/offers', headers })));
    await waitForNextIteration();
  }
  connections.forEach((connection) => connection.release());
  return (await Promise.all(responses)).map((response) => response.statusCode);
}

it.each([
  ['1.9.5', 426],
  ['1.10.0', 200],
  ['2.0.0', 200],
])('answers app version %s with %i', async (appVersion, expectedStatus) => {
  expect((await server.createClient().get('/offers', { 'x-app-version': appVersion })).status).toBe(expectedStatus);
});

it('accepts a client that sends no app version', async () => {
  expect((await server.createClient().get('/offers')).status).toBe(200);
});

it('returns 503 with Retry-After while the connection queue is full', async () => {
  server.dependencies.countWaitingQueries = () => 200;

  const response = await server.createClient().get('/offers');

  expect(response.body).toMatchObject({ status: 503, code: 'server_overloaded' });
  expect(response.headers.get('retry-after')).toBe('1');
});

it.each(['/health/live', '/health/ready'])('answers %s while the connection queue is full', async (path) => {
  server.dependencies.countWaitingQueries = () => 200;

  expect((await server.createClient().get(path)).status).toBe(200);
});

it('sheds bursts of unauthenticated requests', async () => {
  expect(new Set(await sendBurstsToExhaustedPool({}))).toEqual(new Set([200, 503]));
});

it('sheds bursts of signed-in requests, which share their session queries', async () => {
  const { token } = await createUser(server);

  const statuses = await sendBurstsToExhaustedPool({ authorization: `Bearer ${token}` });

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
});
