import { expect, it } from 'vitest';
import { createOffers } from '../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('answers Accept-Encoding "%s" with the encoding %s', async (acceptEncoding, expectedEncoding) => {
  await createOffers(server, 5);

  const response = await server.createClient().get('/offers', { 'accept-encoding': acceptEncoding });

  expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
  expect(response.body.items).toHaveLength(5);
});

it('forbids caching a response', async () => {
  expect((await server.createClient().get('/offers')).headers.get('cache-control')).toBe('no-store');
});
