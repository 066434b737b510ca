import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const server = await setUpTestServer({ environment: { MIN_APP_VERSION: '1.10.0' } });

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
