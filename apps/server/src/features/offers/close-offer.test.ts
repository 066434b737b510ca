import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { removeOffer } from '../../../test/factories/moderation-factories.ts';
import { createOffer, OFFER_INPUT } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function createRemovedOffer() {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company });
  await removeOffer(server, offer);
  return { company, path: `/offers/${offer.id}` };
}

it.each([
  [undefined, 'submitted'],
  [{ rejectWaiting: true }, 'rejected'],
])('closing with body %j leaves a waiting application %s', async (body, expectedStatus) => {
  const { application, company, offer } = await createApplication(server);

  await company.client.post(`/offers/${offer.id}/close`, body);

  expect((await company.client.get(`/applications/${application.id}`)).body.status).toBe(expectedStatus);
});

it.each([
  ['put', '', OFFER_INPUT],
  ['post', '/reopen', undefined],
  ['post', '/extend', undefined],
])('returns 409 for %s /offers/:id%s of a removed offer', async (method, suffix, body) => {
  const { company, path } = await createRemovedOffer();

  expect((await company.client[method](path + suffix, body)).body).toMatchObject({ status: 409, code: 'offer_closed' });
});

it('shows a removed offer to its company', async () => {
  const { company, path } = await createRemovedOffer();

  expect((await company.client.get(path)).body.removedAt).toEqual(expect.any(String));
});

it('hides a removed offer from a tradesperson', async () => {
  const { path } = await createRemovedOffer();
  const { client } = await createTradesperson(server);

  expect((await client.get(path)).status).toBe(404);
});

it('hides a removed offer from a visitor', async () => {
  const { path } = await createRemovedOffer();

  expect((await server.createClient().get(path)).status).toBe(404);
});
