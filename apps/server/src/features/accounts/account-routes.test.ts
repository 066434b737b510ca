import { expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it('stores the role and the time at which the disclaimer was accepted', async () => {
  const { client } = await createUser(server);

  const response = await client.put('/me/role', { role: 'company', disclaimerAccepted: true });

  expect(response.body).toMatchObject({ role: 'company', disclaimerAcceptedAt: expect.any(String) });
});

it('refuses a role without the disclaimer', async () => {
  const { client } = await createUser(server);

  const response = await client.put('/me/role', { role: 'company', disclaimerAccepted: false });

  expect(response.body.errors).toEqual([{ path: 'disclaimerAccepted', code: 'invalid' }]);
});

it('returns 409 for a second role choice', async () => {
  const { client } = await createUser(server, { role: 'tradesperson' });

  const response = await client.put('/me/role', { role: 'company', disclaimerAccepted: true });

  expect(response.body).toMatchObject({ status: 409, code: 'role_already_set' });
});

it('changes the locale', async () => {
  const { client } = await createUser(server);

  await client.patch('/me', { locale: 'de' });

  expect((await client.get('/me')).body.locale).toBe('de');
});

it('ignores a role in PATCH /me', async () => {
  const { client } = await createUser(server, { role: 'tradesperson' });

  expect((await client.patch('/me', { role: 'company' })).body.role).toBe('tradesperson');
});
