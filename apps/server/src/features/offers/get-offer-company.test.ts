import { expect, it } from 'vitest';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it('shows a visitor the public profile of an offer’s company', async () => {
  const offer = await createOffer(server);
  const client = server.createClient();
  const expectedCompany = await getSuccessBody(client.get(`/companies/${offer.company.id}`));

  expect((await client.get(`/offers/${offer.id}/company`)).body).toEqual(expectedCompany);
});

it('returns 404 for an offer of a company that the caller has blocked', async () => {
  const offer = await createOffer(server);
  const { client } = await createTradesperson(server);
  await client.put(`/blocks/${offer.company.id}`);

  expect((await client.get(`/offers/${offer.id}/company`)).status).toBe(404);
});
