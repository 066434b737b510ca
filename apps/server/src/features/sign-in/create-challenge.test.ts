import { expect, it } from 'vitest';
import { createUser, readSignInCode } from '../../../test/factories/account-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { RecipientRefusedError } from '../../ports/mailer.ts';

const server = await setUpTestServer();
const EMAIL = 'marek@example.com';

function postChallenge(fields = {}, clientAddress = '192.0.2.1') {
  return server
    .createClient()
    .post('/auth/challenges', { email: EMAIL, locale: 'en', ...fields }, { 'x-forwarded-for': clientAddress });
}

it('sends the code to the trimmed, lower-cased address', async () => {
  await postChallenge({ email: ' Marek@Example.COM ' });

  expect(readSignInCode(server, EMAIL)).toMatch(/^\d{6}$/);
});

it('writes the email in the requested language, with the code in its subject and body', async () => {
  await postChallenge({ locale: 'de' });

  const code = readSignInCode(server, EMAIL);
  expect(server.mailer.sentEmails).toMatchObject([
    { subject: `Ihr Code für Fach: ${code}`, text: expect.stringContaining(code) },
  ]);
});

it('returns 429 with Retry-After for a second code within 30 seconds', async () => {
  await postChallenge();

  const response = await postChallenge();

  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

it('sends one email for concurrent requests', async () => {
  await Promise.all([postChallenge(), postChallenge(), postChallenge()]);

  expect(server.mailer.sentEmails).toHaveLength(1);
});

it('sends another code after 30 seconds', async () => {
  await postChallenge();
  server.clock.advanceTime({ seconds: 30 });

  expect((await postChallenge()).status).toBe(201);
});

it('sends a code to the same address from another IP address at once', async () => {
  await postChallenge();

  expect((await postChallenge({}, '192.0.2.2')).status).toBe(201);
});

it('counts the addresses of one IPv6 /64 network as one client', async () => {
  await postChallenge({}, '2001:db8::1');

  expect((await postChallenge({}, '2001:db8::2')).status).toBe(429);
});

it('does not count a code that was used', async () => {
  await createUser(server, { email: EMAIL });

  expect((await postChallenge({}, '127.0.0.1')).status).toBe(201);
});

it('does not count a code that could not be sent', async () => {
  server.mailer.error = new Error('connection refused');
  await postChallenge();
  server.mailer.error = undefined;

  expect((await postChallenge()).status).toBe(201);
});

it('refuses the 101st code of one IP address within an hour', async () => {
  for (let index = 0; index < 100; index++) {
    await postChallenge({ email: `user-${index}@example.com` });
  }

  const response = await postChallenge();

  expect(server.mailer.sentEmails).toHaveLength(100);
  expect(response.body).toMatchObject({ code: 'rate_limited', limit: 100 });
});

it('returns 503 when the mail server is unreachable', async () => {
  server.mailer.error = new Error('connection refused');

  expect((await postChallenge()).body).toMatchObject({ status: 503, code: 'mail_unavailable' });
});

it('returns a field error when the mail server refuses the address', async () => {
  server.mailer.error = new RecipientRefusedError();

  expect((await postChallenge()).body.errors).toEqual([{ path: 'email', code: 'invalid_email' }]);
});
