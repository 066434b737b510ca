import { expect, it } from 'vitest';
import { setUpTestServer } from '../test/set-up-test-server.ts';

const server = await setUpTestServer();

it.each(['/health/live', '/health/ready'])('answers %s without a token', async (path) => {
  expect((await server.createClient().get(path)).body).toEqual({ status: 'ok' });
});

it('describes a route’s body, responses and security in /openapi.json', async () => {
  const response = await server.createClient().get('/openapi.json');

  expect(response.body.paths['/offers'].post).toMatchObject({
    security: [{ bearerToken: [] }],
    requestBody: { content: { 'application/json': { schema: { required: expect.arrayContaining(['title']) } } } },
    responses: { 201: expect.any(Object), default: expect.any(Object) },
  });
});
