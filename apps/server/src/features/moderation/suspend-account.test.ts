import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { requestSignInCode } from '../../../test/factories/account-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import {
  createOperator,
  removeOffer,
  reportOffer,
  restoreUser,
  RESTRICTION,
  suspendUser,
} from '../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function createSuspendedCompany() {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company });
  await suspendUser(server, company);
  return { company, offer };
}

async function listActionTypes() {
  const actions = await server.database.selectFrom('moderationActions').select('type').orderBy('createdAt').execute();
  return actions.map((action) => action.type);
}

it('refuses an existing session', async () => {
  const { company } = await createSuspendedCompany();

  expect((await company.client.get('/me/offers')).body).toMatchObject({ status: 403, code: 'account_suspended' });
});

it('refuses a new sign-in', async () => {
  const { company } = await createSuspendedCompany();
  const { challengeId, code } = await requestSignInCode(server, { email: company.email });

  const response = await server.createClient().post('/auth/sessions', { challengeId, code });

  expect(response.body.code).toBe('account_suspended');
});

it('closes the open reports about the account', async () => {
  const offer = await createOffer(server);
  const report = await reportOffer(server, offer);

  await suspendUser(server, offer.company);

  expect((await (await createOperator(server)).get('/moderation')).body).not.toContain(report.id);
});

it('lists the suspended account', async () => {
  const { company } = await createSuspendedCompany();
  const operator = await createOperator(server);

  expect((await operator.get('/moderation/accounts')).body).toContain(company.email);
});

it.each(['suspension', 'restoration'])('returns 404 for the %s of an unknown account', async (action) => {
  const operator = await createOperator(server);

  expect((await operator.submitForm(`/moderation/accounts/${randomUUID()}/${action}`, RESTRICTION)).status).toBe(404);
});

it('accepts the session and lists the offers again after restoring', async () => {
  const { company, offer } = await createSuspendedCompany();

  await restoreUser(server, company);

  expect((await company.client.get('/offers')).body.items).toMatchObject([{ id: offer.id }]);
});

it('keeps a removed offer hidden after restoring', async () => {
  const { company, offer } = await createSuspendedCompany();
  await removeOffer(server, offer);

  await restoreUser(server, company);

  expect((await server.createClient().get('/offers')).body.items).toEqual([]);
});

it('logs a repeated suspension and a repeated restoration once each', async () => {
  const { company } = await createSuspendedCompany();

  await suspendUser(server, company);
  await restoreUser(server, company);
  await restoreUser(server, company);

  expect(await listActionTypes()).toEqual(['suspend_account', 'restore_account']);
});
