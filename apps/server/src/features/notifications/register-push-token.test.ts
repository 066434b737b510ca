import { expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { registerPushToken } from '../../../test/factories/notification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

function listPushTokens() {
  return server.database.selectFrom('pushTokens').select(['token', 'userId']).orderBy('id').execute();
}

it('assigns a token to the account that registered it last', async () => {
  const token = await registerPushToken(await createUser(server));
  const laterUser = await createUser(server);

  await registerPushToken(laterUser, token);

  expect(await listPushTokens()).toEqual([{ token, userId: laterUser.id }]);
});

it('removes only the tokens of the session that signs out', async () => {
  const user = await createUser(server);
  const otherSessionToken = await registerPushToken(await createUser(server, { email: user.email }));
  await registerPushToken(user);

  await user.client.delete('/auth/sessions/current');

  expect(await listPushTokens()).toEqual([{ token: otherSessionToken, userId: user.id }]);
});

it('keeps the 20 latest tokens of an account', async () => {
  const user = await createUser(server);
  const tokens = [];

  for (let index = 0; index < 21; index++) tokens.push(await registerPushToken(user));

  expect((await listPushTokens()).map((row) => row.token)).toEqual(tokens.slice(1));
});

it.each([
  { token: '', platform: 'ios' },
  { token: 'a\0b', platform: 'ios' },
  { token: 'a'.repeat(256), platform: 'ios' },
  { token: 'ExponentPushToken[a]', platform: 'web' },
])('returns 400 for invalid input %#', async (input) => {
  const user = await createUser(server);

  const response = await user.client.post('/push-tokens', input);

  expect(response.status).toBe(400);
});
