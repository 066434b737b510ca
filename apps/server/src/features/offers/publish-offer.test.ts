import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { createOffer, createOffers, OFFER_INPUT } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it('returns 201 and the open offer', async () => {
  const company = await createCompany(server);

  const response = await company.client.post('/offers', OFFER_INPUT);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    ...OFFER_INPUT,
    status: 'open',
    company: { id: company.id, name: 'Odra Stal' },
  });
});

it('returns 422 when the company has no profile', async () => {
  const { client } = await createUser(server, { role: 'company' });

  expect((await client.post('/offers', OFFER_INPUT)).body).toMatchObject({ status: 422, code: 'profile_incomplete' });
});

it('creates one offer for concurrent requests with the same id', async () => {
  const { client } = await createCompany(server);
  const newOffer = { ...OFFER_INPUT, id: randomUUID() };

  const responses = await Promise.all([client.post('/offers', newOffer), client.post('/offers', newOffer)]);

  expect(responses.map((response) => response.body.id)).toEqual([newOffer.id, newOffer.id]);
  expect((await client.get('/me/offers')).body.items).toHaveLength(1);
});

it('returns 404 for the id of another company’s offer', async () => {
  const offer = await createOffer(server);
  const otherCompany = await createCompany(server);

  expect((await otherCompany.client.post('/offers', { ...OFFER_INPUT, id: offer.id })).status).toBe(404);
});

it.each([
  [' TIG  ', { code: 'too_short', limit: 5 }],
  ['x'.repeat(121), { code: 'too_long', limit: 120 }],
  ['Welder\0', { code: 'invalid_character' }],
  ['Welder\ud800', { code: 'invalid_character' }],
])('refuses invalid title %#', async (title, expectedError) => {
  const { client } = await createCompany(server);

  expect((await client.post('/offers', { ...OFFER_INPUT, title })).body.errors).toEqual([
    { path: 'title', ...expectedError },
  ]);
});

it('refuses the 101st offer of a day', async () => {
  const company = await createCompany(server);
  await createOffers(server, 100, { company });

  expect((await company.client.post('/offers', OFFER_INPUT)).body).toMatchObject({ code: 'rate_limited', limit: 100 });
});

it('tracks offer_created once for a repeated request', async () => {
  const company = await createCompany(server);
  await company.client.patch('/me', { analyticsConsent: true });
  const id = randomUUID();

  await createOffer(server, { company, id });
  await createOffer(server, { company, id });

  expect(server.analytics.capturedEvents).toMatchObject([
    { name: 'offer_created', userId: company.id, properties: { offerId: id } },
  ]);
});
