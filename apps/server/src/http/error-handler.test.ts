import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const server = await setUpTestServer({ databaseTimeoutSeconds: 2 });

it('returns problem details for an unknown path', async () => {
  const response = await server.createClient().get('/unknown');

  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(response.body).toEqual({ status: 404, title: 'Not Found', code: 'not_found', detail: expect.any(String) });
});

it.each(['/offers/not-an-id', '/offers/%zz', '/offers?cursor=abc', '/offers?city=%00', '/offers?region=PL-99'])(
  'returns 400 for %s',
  async (path) => {
    expect((await server.createClient().get(path)).body).toMatchObject({ status: 400, code: 'validation_failed' });
  },
);

it('returns 400 for malformed JSON', async () => {
  const headers = { 'content-type': 'application/json' };

  const response = await fetch(`${server.url}/auth/challenges`, { method: 'POST', headers, body: '{' });

  expect(await response.json()).toMatchObject({ status: 400, code: 'validation_failed' });
});

it('returns 413 and the limit for a body over 128 KiB', async () => {
  const response = await server.createClient().post('/auth/challenges', { email: 'x'.repeat(128 * 1024) });

  expect(response.body).toMatchObject({ status: 413, code: 'body_too_large', limit: 131_072 });
});

it('returns 503 when a statement times out', async () => {
  const response = await server.database.transaction().execute(async (transaction) => {
    await sql`lock table offers`.execute(transaction);
    return server.createClient().get('/offers');
  });

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
});

it('logs a mail failure without the address', async () => {
  server.mailer.error = new Error('450 mailbox <marek@example.com> is busy');

  await server.createClient().post('/auth/challenges', { email: 'marek@example.com', locale: 'en' });

  expect(server.logLines.join()).toContain('450 mailbox <[email]> is busy');
  expect(server.logLines.join()).not.toContain('marek@example.com');
});
