import { expect, it } from 'vitest';
import { createUser, readSignInCode } from '../../../test/factories/account-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function submitForm(path, values) {
  const response = await fetch(server.url + path, { method: 'POST', body: new URLSearchParams(values) });
  return { status: response.status, page: await response.text() };
}

/** Submits the first form, and returns the values that complete the second. */
async function requestDeletionCode(email) {
  const { page } = await submitForm('/account-deletion', { email });
  const [, challengeId] = /name="challengeId" value="([^"]+)"/.exec(page);
  return { challengeId, code: readSignInCode(server, email), confirmation: 'on' };
}

function confirmDeletion(values) {
  return submitForm('/account-deletion/confirmation', values);
}

it('explains the deletion in the reader’s language', async () => {
  const response = await server.createClient().get('/account-deletion', { 'accept-language': 'pl' });

  expect(response.body).toMatch(/Co usuwamy.*Co zostaje/s);
});

it('deletes the account with the emailed code', async () => {
  const user = await createUser(server);

  const { page } = await confirmDeletion(await requestDeletionCode(user.email));

  expect(page).toContain('Your account has been deleted');
  expect((await user.client.get('/me')).status).toBe(401);
});

it.each([
  ['a wrong code', { code: '0' }],
  ['no confirmation', { confirmation: '' }],
])('keeps the account after %s', async (_description, invalidValues) => {
  const user = await createUser(server);

  const { status } = await confirmDeletion({ ...(await requestDeletionCode(user.email)), ...invalidValues });

  expect(status).toBe(400);
  expect((await user.client.get('/me')).status).toBe(200);
});

it('keeps the challenge in the form after a wrong code', async () => {
  const values = await requestDeletionCode('marek@example.com');

  const { page } = await confirmDeletion({ ...values, code: '0' });

  expect(page).toContain('The code is wrong');
  expect(page).toContain(values.challengeId);
});

it('tells the verified owner of an address that it has no account', async () => {
  const { page } = await confirmDeletion(await requestDeletionCode('marek@example.com'));

  expect(page).toContain('There is no Fach account');
});

it('shows an invalid address again as text', async () => {
  const { page } = await submitForm('/account-deletion', { email: '"><script>' });

  expect(page).toContain('value="&quot;&gt;&lt;script&gt;"');
});
