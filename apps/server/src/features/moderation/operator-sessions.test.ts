import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createPageClient, readHiddenField } from '../../../test/create-page-client.ts';
import { createUser } from '../../../test/factories/account-factories.ts';
import {
  createOperator,
  OPERATOR_EMAIL,
  requestOperatorCode,
  RESTRICTION,
} from '../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer({ environment: { OPERATOR_EMAILS: OPERATOR_EMAIL } });

const FORM_PATHS = [
  '/moderation/search',
  '/moderation/reports/:id',
  '/moderation/offers/:id',
  '/moderation/accounts/:id/suspension',
  '/moderation/accounts/:id/restoration',
  '/moderation/verifications/:id/approval',
  '/moderation/verifications/:id/rejection',
];
const LIST_PATHS = ['/moderation', '/moderation/verifications', '/moderation/accounts', '/moderation/log'];

function expectRedirectToSignIn(response) {
  expect(response.headers.get('location')).toBe('/moderation/sign-in');
}

it.each(LIST_PATHS)('shows %s to an operator', async (path) => {
  const operator = await createOperator(server);

  const response = await operator.get(path);

  expect(response.status).toBe(200);
  expect(response.headers.get('cache-control')).toBe('no-store');
});

it.each([...LIST_PATHS, ...FORM_PATHS, '/moderation/accounts/:id'])(
  'redirects GET %s without a session',
  async (path) => {
    expectRedirectToSignIn(await createPageClient(server.url).get(path.replace(':id', randomUUID())));
  },
);

it.each(FORM_PATHS)('redirects POST %s with a CSRF token and no session', async (path) => {
  const { operator } = await requestOperatorCode(server);

  expectRedirectToSignIn(await operator.submitForm(path.replace(':id', randomUUID()), RESTRICTION));
});

it('sets a host-only, secure, HTTP-only and same-site session cookie', async () => {
  const { operator, ...credentials } = await requestOperatorCode(server);

  const response = await operator.submitForm('/moderation/sessions', credentials);

  expect(response.headers.get('set-cookie')).toMatch(/^__Host-[^;]+; Path=\/; HttpOnly; Secure; SameSite=Strict$/);
});

it('returns 403 for the correct code of an address that is no operator', async () => {
  const { operator, ...credentials } = await requestOperatorCode(server, 'user@example.com');

  const response = await operator.submitForm('/moderation/sessions', credentials);

  expect(response.status).toBe(403);
  expectRedirectToSignIn(await operator.get('/moderation'));
});

it('shows the code form again after a wrong code', async () => {
  const { operator, challengeId } = await requestOperatorCode(server);

  const response = await operator.submitForm('/moderation/sessions', { challengeId, code: 'wrong' });

  expect(response.body).toContain('The code is wrong or has expired');
  expect(readHiddenField(response, 'challengeId')).toBe(challengeId);
});

it("ignores the bearer token of an operator's app account", async () => {
  const { token } = await createUser(server, { email: OPERATOR_EMAIL });

  expectRedirectToSignIn(await createPageClient(server.url).get('/moderation', { authorization: `Bearer ${token}` }));
});

it('ignores a session id without a signature', async () => {
  const operator = await createOperator(server);
  const session = await server.database.selectFrom('operatorSessions').select('id').executeTakeFirst();

  expectRedirectToSignIn(await operator.get('/moderation', { cookie: `__Host-operator-session=${session.id}` }));
});

it('ends the session after 8 hours', async () => {
  const operator = await createOperator(server);
  server.clock.advanceTime({ hours: 8 });

  expectRedirectToSignIn(await operator.get('/moderation'));
});

it('ends the session of an address that is no longer in OPERATOR_EMAILS', async () => {
  const operator = await createOperator(server);
  server.config.OPERATOR_EMAILS = [];

  expectRedirectToSignIn(await operator.get('/moderation'));
});

it('invalidates a copy of the cookie at sign-out', async () => {
  const operator = await createOperator(server);
  const cookie = operator.cookies.get('__Host-operator-session');

  await operator.submitForm('/moderation/sign-out');

  expectRedirectToSignIn(await operator.get('/moderation', { cookie }));
});

it('refuses an action without a CSRF token', async () => {
  const offer = await createOffer(server);
  const operator = await createOperator(server);

  const response = await operator.postForm(`/moderation/offers/${offer.id}`, RESTRICTION);

  expect(response.status).toBe(403);
  expect((await server.createClient().get(`/offers/${offer.id}`)).body.status).toBe('open');
});

it("refuses an action with another browser's CSRF token", async () => {
  const offer = await createOffer(server);
  const operator = await createOperator(server);
  const otherToken = readHiddenField(await createPageClient(server.url).get('/moderation/sign-in'), '_csrf');

  const response = await operator.postForm(`/moderation/offers/${offer.id}`, { ...RESTRICTION, _csrf: otherToken });

  expect(response.status).toBe(403);
});
