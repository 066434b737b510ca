import { expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { COMPANY_PROFILE, createCompany } from '../../../test/factories/company-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import {
  createOperator,
  rejectVerification,
  requestVerification,
  verifyCompany,
} from '../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

const TAX_ID = 'PL1234563218';
const APPROVAL = { verificationMethod: 'letter', reason: 'The registered office replied.' };

async function getVerification(company) {
  return (await company.client.get('/me/verification')).body;
}

function changeProfile(company, fields) {
  return getSuccessBody(company.client.put('/me/company-profile', { ...COMPANY_PROFILE, ...fields }));
}

it("accepts a request with only the profile's tax ID", async () => {
  const company = await createCompany(server, { taxId: TAX_ID });

  expect((await company.client.put('/me/verification', {})).body.status).toBe('pending');
});

it('requires a register number from a company without a tax ID', async () => {
  const company = await createCompany(server);

  const response = await company.client.put('/me/verification', { registerNumber: ' ' });

  expect(response.body.errors).toEqual([{ path: 'registerNumber', code: 'required' }]);
});

it('returns 422 for a company without a profile', async () => {
  const { client } = await createUser(server, { role: 'company' });

  expect((await client.put('/me/verification', { registerNumber: 'HRB 1234' })).status).toBe(422);
});

it('shows no badge while the request is in the queue', async () => {
  const company = await createCompany(server);

  await requestVerification(server, company, 'HRB 1234');

  expect((await (await createOperator(server)).get('/moderation/verifications')).body).toContain('HRB 1234');
  expect((await createOffer(server, { company })).company.isVerified).toBe(false);
});

it('keeps the request when it is repeated', async () => {
  const company = await createCompany(server);
  const requestId = await requestVerification(server, company);

  expect(await requestVerification(server, company)).toBe(requestId);
});

it('shows the badge after approval', async () => {
  const company = await createCompany(server);

  await verifyCompany(server, company);

  expect((await createOffer(server, { company })).company.isVerified).toBe(true);
});

it('logs the method of an approval', async () => {
  const requestId = await requestVerification(server, await createCompany(server));
  const operator = await createOperator(server);

  await operator.submitForm(`/moderation/verifications/${requestId}/approval`, APPROVAL);

  expect((await operator.get('/moderation/log')).body).toMatch(/Confirmed by.*Letter/s);
});

it('refuses an approval without a method', async () => {
  const requestId = await requestVerification(server, await createCompany(server));
  const operator = await createOperator(server);

  const response = await operator.submitForm(`/moderation/verifications/${requestId}/approval`, { reason: 'Valid.' });

  expect(response.status).toBe(400);
});

it('gives the company the reason for a rejection', async () => {
  const company = await createCompany(server);

  await rejectVerification(server, company, 'Nobody answered.');

  expect(await getVerification(company)).toMatchObject({ status: 'rejected', rejectionReason: 'Nobody answered.' });
});

it('accepts the same details again after a rejection', async () => {
  const company = await createCompany(server);
  await rejectVerification(server, company, 'Nobody answered.');

  await requestVerification(server, company);

  expect(await getVerification(company)).toMatchObject({ status: 'pending', rejectionReason: null });
});

it.each([
  [{ name: 'Other Name' }, 'unverified'],
  [{ taxId: TAX_ID }, 'unverified'],
  [{ description: 'Steel since 1998.' }, 'verified'],
])('leaves a verified company that changes %o %s', async (fields, expectedStatus) => {
  const company = await createCompany(server);
  await verifyCompany(server, company);

  await changeProfile(company, fields);

  expect((await getVerification(company)).status).toBe(expectedStatus);
});

it('does not apply an approval to a name that the operator has not seen', async () => {
  const company = await createCompany(server);
  const reviewedRequestId = await requestVerification(server, company);
  await changeProfile(company, { name: 'Other Name' });
  await requestVerification(server, company);

  await (await createOperator(server)).submitForm(`/moderation/verifications/${reviewedRequestId}/approval`, APPROVAL);

  expect((await getVerification(company)).status).toBe('pending');
});

it('leaves the company unverified when an approval and a new name are concurrent', async () => {
  const company = await createCompany(server);
  const requestId = await requestVerification(server, company);
  const operator = await createOperator(server);

  await Promise.all([
    operator.submitForm(`/moderation/verifications/${requestId}/approval`, APPROVAL),
    changeProfile(company, { name: 'Other Name' }),
  ]);

  expect((await getVerification(company)).status).toBe('unverified');
});
