import { expect, it } from 'vitest';
import { createOffer, createOffers } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function searchOffers(parameters = {}) {
  const { body } = await server.createClient().get(`/offers?${new URLSearchParams(parameters)}`);
  return { ids: body.items.map((offer) => offer.id), nextCursor: body.nextCursor };
}

it('lists open offers newest first', async () => {
  const [olderOffer, newerOffer] = await createOffers(server, 2);
  await createOffer(server, { status: 'closed' });

  expect(await searchOffers()).toEqual({ ids: [newerOffer.id, olderOffer.id], nextCursor: null });
});

it.each([{ trade: 'roofer' }, { region: 'PL-10' }, { city: ' LODZ ' }, { type: 'contract' }])(
  'filters by %j',
  async (filter) => {
    await createOffer(server);
    const offer = await createOffer(server, { trade: 'roofer', region: 'PL-10', city: 'Łódź', type: 'contract' });

    expect((await searchOffers(filter)).ids).toEqual([offer.id]);
  },
);

it('neither repeats nor skips an offer when one is published between two pages', async () => {
  const offers = await createOffers(server, 21);
  const firstPage = await searchOffers();
  await createOffer(server);

  const secondPage = await searchOffers({ cursor: firstPage.nextCursor });

  expect([...firstPage.ids, ...secondPage.ids]).toEqual(offers.map((offer) => offer.id).reverse());
});

it('pages through offers that share one publishedAt', async () => {
  await createOffers(server, 25);
  await server.database.updateTable('offers').set({ publishedAt: server.clock.getNow() }).execute();
  const firstPage = await searchOffers();

  const secondPage = await searchOffers({ cursor: firstPage.nextCursor });

  expect(new Set([...firstPage.ids, ...secondPage.ids]).size).toBe(25);
});
