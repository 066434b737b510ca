import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { COMPANY_PROFILE, createCompany } from '../../../test/factories/company-factories.ts';
import { createOffer, OFFER_INPUT } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function createOwnOffer(offerFields = {}) {
  const company = await createCompany(server);
  return { client: company.client, offer: await createOffer(server, { company, ...offerFields }) };
}

it('shows a visitor the offer without the company’s contact details', async () => {
  const offer = await createOffer(server);

  const response = await server.createClient().get(`/offers/${offer.id}`);

  expect(response.body).toMatchObject(OFFER_INPUT);
  expect(JSON.stringify(response.body)).not.toContain(COMPANY_PROFILE.contactEmail);
});

it('includes the caller’s own application', async () => {
  const { application, offer, tradesperson } = await createApplication(server);

  const response = await tradesperson.client.get(`/offers/${offer.id}`);

  expect(response.body.application).toEqual({ id: application.id, status: 'submitted' });
});

it('keeps publishedAt when the offer is edited', async () => {
  const { client, offer } = await createOwnOffer();
  server.clock.advanceTime({ days: 20 });

  const response = await client.put(`/offers/${offer.id}`, { ...OFFER_INPUT, title: 'Welder TIG' });

  expect(response.body).toMatchObject({ title: 'Welder TIG', publishedAt: offer.publishedAt });
});

it('finds an offer by its edited title', async () => {
  const { client, offer } = await createOwnOffer();

  await client.put(`/offers/${offer.id}`, { ...OFFER_INPUT, title: 'Orbital specialist' });

  expect((await client.get('/offers?searchText=orbital')).body.items).toMatchObject([{ id: offer.id }]);
});

it('changes nothing when a closed offer is closed again', async () => {
  const { client, offer } = await createOwnOffer({ status: 'closed' });

  expect((await client.post(`/offers/${offer.id}/close`)).body).toEqual(offer);
});

it('keeps publishedAt when an offer of 13 days is reopened', async () => {
  const { client, offer } = await createOwnOffer({ status: 'closed' });
  server.clock.advanceTime({ days: 13 });

  const response = await client.post(`/offers/${offer.id}/reopen`);

  expect(response.body).toMatchObject({ status: 'open', closedAt: null, publishedAt: offer.publishedAt });
});

it('renews publishedAt when an offer of 15 days is reopened', async () => {
  const { client, offer } = await createOwnOffer({ status: 'closed' });
  server.clock.advanceTime({ days: 15 });

  const response = await client.post(`/offers/${offer.id}/reopen`);

  expect(response.body.publishedAt).toBe(response.body.updatedAt);
});

it.each([
  ['put', '', OFFER_INPUT],
  ['post', '/close', undefined],
  ['post', '/reopen', undefined],
  ['post', '/extend', undefined],
])('returns 404 to another company for %s /offers/:id%s', async (method, suffix, body) => {
  const offer = await createOffer(server);
  const otherCompany = await createCompany(server);

  expect((await otherCompany.client[method](`/offers/${offer.id}${suffix}`, body)).status).toBe(404);
});

it('lists the company’s offers of one status with their applicant counts', async () => {
  const { company, offer } = await createApplication(server);
  await createOffer(server, { company, status: 'closed' });
  await createOffer(server);

  const response = await company.client.get('/me/offers?status=open');

  expect(response.body.items).toMatchObject([{ id: offer.id, applicantCount: 1 }]);
});
