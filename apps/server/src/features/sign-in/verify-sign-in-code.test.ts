import { expect, it } from 'vitest';
import { createUser, requestSignInCode } from '../../../test/factories/account-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();
const EMAIL = 'marek@example.com';

function postSession({ challengeId, code }) {
  return server.createClient().post('/auth/sessions', { challengeId, code });
}

function requestNextCode() {
  server.clock.advanceTime({ seconds: 30 });
  return requestSignInCode(server, { email: EMAIL });
}

function submitWrongCodes(challenge, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => postSession({ ...challenge, code: 'wrong' })));
}

async function submitTenWrongCodes() {
  await submitWrongCodes(await requestNextCode(), 5);
  await submitWrongCodes(await requestNextCode(), 5);
}

it('creates an account without a role on the first sign-in', async () => {
  const response = await postSession(await requestNextCode());

  expect(response.status).toBe(201);
  expect(response.body.user).toMatchObject({ email: EMAIL, role: null, locale: 'en' });
});

it('returns the same account on a later sign-in', async () => {
  const user = await createUser(server, { email: EMAIL, role: 'company' });

  const response = await postSession(await requestNextCode());

  expect(response.body.user).toMatchObject({ id: user.id, role: 'company' });
});

it("returns the trades of a tradesperson's profile", async () => {
  await createTradesperson(server, { email: EMAIL, trades: ['welder', 'painter'] });

  const response = await postSession(await requestNextCode());

  expect(response.body.user.trades).toEqual(['welder', 'painter']);
});

it('accepts a code with spaces', async () => {
  const { challengeId, code } = await requestNextCode();

  const response = await postSession({ challengeId, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });

  expect(response.status).toBe(201);
});

it('rejects a wrong code', async () => {
  const [response] = await submitWrongCodes(await requestNextCode(), 1);

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_code' });
});

it('rejects a code after 10 minutes', async () => {
  const challenge = await requestNextCode();
  server.clock.advanceTime({ minutes: 10 });

  expect((await postSession(challenge)).body.code).toBe('invalid_code');
});

it('accepts a code once under concurrent requests', async () => {
  const challenge = await requestNextCode();

  const responses = await Promise.all([postSession(challenge), postSession(challenge)]);

  expect(responses.map((response) => response.status).sort()).toEqual([201, 400]);
});

it.each([
  [4, 201],
  [5, 400],
])('answers the correct code after %i wrong attempts with %i', async (attemptCount, expectedStatus) => {
  const challenge = await requestNextCode();
  await submitWrongCodes(challenge, attemptCount);

  expect((await postSession(challenge)).status).toBe(expectedStatus);
});

it('keeps an earlier challenge valid', async () => {
  const earlierChallenge = await requestNextCode();
  await requestNextCode();

  expect((await postSession(earlierChallenge)).status).toBe(201);
});

it('invalidates open 6-digit challenges after 10 wrong codes', async () => {
  const openChallenge = await requestNextCode();
  await submitTenWrongCodes();

  expect((await postSession(openChallenge)).body.code).toBe('invalid_code');
});

it('signs in with a 10-digit code after 10 wrong codes', async () => {
  await submitTenWrongCodes();

  const challenge = await requestNextCode();

  expect(challenge).toMatchObject({ codeLength: 10, code: expect.stringMatching(/^\d{10}$/) });
  expect((await postSession(challenge)).status).toBe(201);
});

it('returns to 6-digit codes a day after the wrong codes', async () => {
  await submitTenWrongCodes();
  server.clock.advanceTime({ hours: 25 });

  expect((await requestNextCode()).codeLength).toBe(6);
});

it('keeps counting wrong codes after expired records are purged', async () => {
  await submitTenWrongCodes();
  server.clock.advanceTime({ hours: 2 });

  await server.runTask('purge_sign_in_records');

  expect((await requestNextCode()).codeLength).toBe(10);
});
