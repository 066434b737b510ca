import { expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { COMPANY_PROFILE, createCompany } from '../../../test/factories/company-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it('returns 404 before the profile is saved', async () => {
  const { client } = await createUser(server, { role: 'company' });

  expect((await client.get('/me/company-profile')).status).toBe(404);
});

it('replaces the profile', async () => {
  const { client } = await createCompany(server, { contactPhone: '+48 600 123 456' });

  await client.put('/me/company-profile', { ...COMPANY_PROFILE, name: 'Wisła Stal' });

  expect((await client.get('/me/company-profile')).body).toMatchObject({ name: 'Wisła Stal', contactPhone: null });
});

it('returns an error for each invalid field', async () => {
  const { client } = await createUser(server, { role: 'company' });

  const response = await client.put('/me/company-profile', { ...COMPANY_PROFILE, name: ' ', contactEmail: 'praca' });

  expect(response.body.errors).toEqual([
    { path: 'name', code: 'required' },
    { path: 'contactEmail', code: 'invalid_email' },
  ]);
});
