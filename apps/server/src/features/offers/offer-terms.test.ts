import { MAX_AMOUNT } from '@fach/domain/offers/money';
import { expect, it } from 'vitest';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { HOURLY_PAY, OFFER_INPUT, WORK_CONDITIONS } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const GDANSK_ID = 3099434;
const LINZ = { region: 'AT-4', city: 'Linz' };

const server = await setUpTestServer();

async function postOffer(offerFields) {
  const { client } = await createCompany(server);
  return client.post('/offers', { ...OFFER_INPUT, ...offerFields });
}

it('stores pay, work conditions and requirements', async () => {
  const terms = {
    pay: HOURLY_PAY,
    workConditions: WORK_CONDITIONS,
    requiredQualifications: ['iso_9606_1_141', 'scc_operative'],
    requiredLanguages: [{ language: 'de', level: 'basic' }],
  };

  expect((await postOffer(terms)).body).toMatchObject(terms);
});

it('stores the largest daily pay at the fewest weeklyHours', async () => {
  const pay = { ...HOURLY_PAY, maxAmount: MAX_AMOUNT, period: 'day' };

  expect((await postOffer({ pay, workConditions: { weeklyHours: 1 } })).status).toBe(201);
});

it('resolves localityId from the city', async () => {
  expect((await postOffer({ city: 'gdansk' })).body).toMatchObject({ city: 'gdansk', localityId: GDANSK_ID });
});

it.each([
  ['pay.maxAmount', 'max_below_min', { pay: { ...HOURLY_PAY, maxAmount: 2000 } }],
  ['pay.maxAmount', 'too_large', { pay: { ...HOURLY_PAY, maxAmount: MAX_AMOUNT + 1 } }],
  ['pay.minAmount', 'invalid', { pay: { ...HOURLY_PAY, minAmount: 21.5 } }],
  ['pay.basis', 'required', { pay: { ...HOURLY_PAY, basis: undefined } }],
  ['workConditions.weeklyHours', 'too_small', { workConditions: { weeklyHours: 0 } }],
  ['requiredQualifications.0', 'invalid', { requiredQualifications: ['unknown_code'] }],
  ['localityId', 'unknown_locality', { localityId: 1 }],
  ['region', 'invalid', { region: 'FR-IDF' }],
])('refuses %s with %s', async (path, code, offerFields) => {
  expect((await postOffer(offerFields)).body.errors).toMatchObject([{ path, code }]);
});

it.each([
  ['no pay', null],
  ['net pay', { ...HOURLY_PAY, basis: 'net' }],
  ['a project price', { ...HOURLY_PAY, period: 'project' }],
])('refuses a job in Austria with %s', async (_description, pay) => {
  expect((await postOffer({ ...LINZ, pay })).body.errors).toEqual([{ path: 'pay', code: 'pay_required' }]);
});

it('accepts a job in Austria with gross pay', async () => {
  expect((await postOffer({ ...LINZ, pay: HOURLY_PAY })).status).toBe(201);
});

it('accepts a contract in Austria without pay', async () => {
  expect((await postOffer({ ...LINZ, type: 'contract' })).status).toBe(201);
});
