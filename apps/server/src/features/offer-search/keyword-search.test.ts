import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { COMPANY_PROFILE, createCompany } from '../../../test/factories/company-factories.ts';
import { copyOffer } from '../../../test/factories/copy-offer.ts';
import { createOffer, OFFER_INPUT } from '../../../test/factories/offer-factories.ts';
import { listOfferIds } from '../../../test/list-offers.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

function searchOfferIds(searchText) {
  return listOfferIds(server.createClient(), { searchText });
}

it.each([
  ['TIG, spawacz', { title: 'Spawacz TIG 141' }],
  ['mig/mag', { title: 'Praca MAG-MIG' }],
  ['slusarz', { title: 'ŚLUSARZ od zaraz' }],
  ['schweiss', { title: 'WIG-Schweißer' }],
  ['s', { title: 'WIG-Schweißer' }],
  ['(m/w/d)', { title: 'Helfer (m/w/d)' }],
  ['slupsk', { city: 'Słupsk' }],
  ['kadlub', { description: 'Sekcje kadłubów.' }],
  ['vca', { requirements: 'SCC/VCA' }],
  ['stocznia', { description: 'Arbeit auf der Werft.' }],
])('%j finds an offer with %j', async (searchText, offerFields) => {
  const company = await createCompany(server, { name: 'Firma' });
  const unrelatedFields = { company, title: 'Inne zadanie', description: 'Opis', trade: 'other' };
  await createOffer(server, unrelatedFields);
  const offer = await createOffer(server, { ...unrelatedFields, ...offerFields });

  expect(await searchOfferIds(searchText)).toEqual([offer.id]);
});

it.each(['spawacz', 'Schweißerin', 'welding'])('%j finds an offer of the trade welder', async (searchText) => {
  await createOffer(server, { title: 'Praca od zaraz', trade: 'painter' });
  const offer = await createOffer(server, { title: 'Praca od zaraz', trade: 'welder' });

  expect(await searchOfferIds(searchText)).toEqual([offer.id]);
});

it('requires the other words of a search that names a trade', async () => {
  await createOffer(server, { title: 'MAG-Schweißer' });
  const offer = await createOffer(server, { title: 'WIG-Schweißer (m/w/d)' });

  expect(await searchOfferIds('spawacz tig')).toEqual([offer.id]);
});

it('requires each of 15 keywords', async () => {
  const company = await createCompany(server);
  const words = Array.from({ length: 15 }, (_value, index) => `x${index}x`);
  for (const index of words.keys()) {
    await createOffer(server, { company, description: words.toSpliced(index, 1).join(' ') });
  }
  const offer = await createOffer(server, { company, description: words.join(' ') });

  expect(await searchOfferIds(words.join(' '))).toEqual([offer.id]);
});

it.each(['elder', 'trade', 'region'])(
  '%j matches neither the middle of a word nor an attribute',
  async (searchText) => {
    await createOffer(server);

    expect(await searchOfferIds(searchText)).toEqual([]);
  },
);

it('finds an edited offer by its new text only', async () => {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company, description: 'Bridges' });

  await company.client.put(`/offers/${offer.id}`, { ...OFFER_INPUT, description: 'Tunnels' });

  expect(await searchOfferIds('tunnels')).toEqual([offer.id]);
  expect(await searchOfferIds('bridges')).toEqual([]);
});

it('omits a closed offer', async () => {
  await createOffer(server, { description: 'Bridges', status: 'closed' });

  expect(await searchOfferIds('bridges')).toEqual([]);
});

it('deletes the listing of a closed offer', async () => {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company });

  await company.client.post(`/offers/${offer.id}/close`);

  expect(await server.database.selectFrom('offerListings').select('id').execute()).toEqual([]);
});

it('omits a closed offer whose listing is outdated', async () => {
  await createOffer(server, { description: 'Bridges' });

  await server.database.updateTable('offers').set({ status: 'closed', closedAt: server.clock.getNow() }).execute();

  expect(await searchOfferIds('bridges')).toEqual([]);
});

it('finds a reopened offer by the text that it got while it was closed', async () => {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company, description: 'Bridges', status: 'closed' });
  await company.client.put(`/offers/${offer.id}`, { ...OFFER_INPUT, description: 'Tunnels' });

  await company.client.post(`/offers/${offer.id}/reopen`);

  expect(await searchOfferIds('tunnels')).toEqual([offer.id]);
});

it('finds an offer of a renamed company by the new name only', async () => {
  const company = await createCompany(server, { name: 'Odra' });
  const offer = await createOffer(server, { company });

  await company.client.put('/me/company-profile', { ...COMPANY_PROFILE, name: 'Wisła' });

  expect(await searchOfferIds('wisla')).toEqual([offer.id]);
  expect(await searchOfferIds('odra')).toEqual([]);
});

it('indexes one batch of offers in the request that renames a company', async () => {
  const company = await createCompany(server, { name: 'Odra' });
  await copyOffer(server, await createOffer(server, { company }), Array(24).fill({}));

  await company.client.put('/me/company-profile', { ...COMPANY_PROFILE, name: 'Wisła' });

  expect(await searchOfferIds('wisla')).toHaveLength(10);
});

it('indexes the further batches of a renamed company in the worker', async () => {
  const company = await createCompany(server, { name: 'Odra' });
  await copyOffer(server, await createOffer(server, { company }), Array(24).fill({}));

  await company.client.put('/me/company-profile', { ...COMPANY_PROFILE, name: 'Wisła' });
  await server.runJobs();

  expect(await searchOfferIds('wisla')).toHaveLength(25);
});

it('indexes a description that is one word of the maximum length', async () => {
  const offer = await createOffer(server, { description: 'ж'.repeat(5000) });

  expect(await searchOfferIds('ж'.repeat(120))).toEqual([offer.id]);
});

it('indexes a description whose prefixes would exceed the size limit of a tsvector', async () => {
  // Each character normalizes to five or six letters of three bytes.
  const word = fc.string({ unit: fc.constantFrom(...'㌖㌕㌗㌙㌠㌫㌮㌲㍇㍊'), minLength: 7, maxLength: 7 });
  const words = await fc.sample(fc.noBias(word), { seed: 1, numRuns: 625 });

  const offer = await createOffer(server, { description: words.join(' ') });

  expect(await searchOfferIds(words[0])).toEqual([offer.id]);
});

it('finds an offer by its own description, whatever characters that contains', async () => {
  const company = await createCompany(server);
  const character = fc.oneof(
    fc.constantFrom(...' !&|():*<->\'"\\%_#=ʼﷺ𠀀'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const description = fc.string({ unit: character, maxLength: 30 }).filter((text) => text.trim() !== '');

  await fc.assert(
    fc.asyncProperty(description, async (text) => {
      const offer = await createOffer(server, { company, description: text });

      expect(await searchOfferIds(text)).toContain(offer.id);
    }),
    { numRuns: 50, seed: 1 },
  );
});

it('does not match the beginning of a city’s name', async () => {
  await createOffer(server, { title: 'WIG-Schweißer', region: 'DE-ST', city: 'Magdeburg' });

  expect(await searchOfferIds('spawacz mag')).toEqual([]);
});
