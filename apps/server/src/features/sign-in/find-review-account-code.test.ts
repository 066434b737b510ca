import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const REVIEW_EMAIL = 'review@example.com';
const REVIEW_CODE = '4815162342';
const server = await setUpTestServer({
  environment: { REVIEW_ACCOUNT_EMAILS: REVIEW_EMAIL, REVIEW_ACCOUNT_CODE: REVIEW_CODE },
});

async function signIn(email, code) {
  const client = server.createClient();
  const { body: challenge } = await client.post('/auth/challenges', { email, locale: 'en' });
  return client.post('/auth/sessions', { challengeId: challenge.challengeId, code });
}

it('asks a review account for 10 digits and sends it no email', async () => {
  const response = await server.createClient().post('/auth/challenges', { email: REVIEW_EMAIL, locale: 'en' });

  expect(response.body.codeLength).toBe(10);
  expect(server.mailer.sentEmails).toEqual([]);
});

it('accepts the review code repeatedly', async () => {
  await signIn(REVIEW_EMAIL, REVIEW_CODE);

  expect((await signIn(REVIEW_EMAIL, REVIEW_CODE)).status).toBe(201);
});

it('refuses another code for a review account', async () => {
  expect((await signIn(REVIEW_EMAIL, '0000000000')).body.code).toBe('invalid_code');
});

it('refuses the review code for another address', async () => {
  expect((await signIn('marek@example.com', REVIEW_CODE)).body.code).toBe('invalid_code');
});

it('refuses the review code for an operator', async () => {
  server.config.OPERATOR_EMAILS = [REVIEW_EMAIL];

  expect((await signIn(REVIEW_EMAIL, REVIEW_CODE)).body.code).toBe('invalid_code');
});
