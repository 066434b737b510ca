import { MAX_AMOUNT } from '@fach/domain/offers/money';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { copyAndIndexOffer } from '../../../test/factories/copy-offer.ts';
import { createOffer, createOffers } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { listAllOffers, listOfferIds } from '../../../test/list-offers.ts';
import { LOCALITY_IDS } from '../../../test/locality-ids.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

const HOURLY_PAY = { minAmount: 2100, maxAmount: 2400, currency: 'EUR', period: 'hour', basis: 'gross' };

function searchOfferIds(filters?) {
  return listOfferIds(server.createClient(), filters);
}

describe('order and pages', () => {
  it('lists open offers newest first', async () => {
    const [olderOffer, newerOffer] = await createOffers(server, 2);
    await createOffer(server, { status: 'closed' });

    expect(await searchOfferIds()).toEqual([newerOffer.id, olderOffer.id]);
  });

  it('neither repeats nor skips an offer when one is published between two pages', async () => {
    const [oldestOffer] = await createOffers(server, 21);
    const firstPage = await server.createClient().get('/offers');
    await createOffer(server);

    const remainingOffers = await listAllOffers(server.createClient(), {}, firstPage.body.nextCursor);

    expect(remainingOffers).toMatchObject([{ id: oldestOffer.id }]);
  });

  it.each([{}, { type: 'job' }])('pages through offers that share one publishedAt, with %j', async (filters) => {
    await copyAndIndexOffer(server, await createOffer(server), Array(24).fill({}));

    expect(new Set(await searchOfferIds(filters)).size).toBe(25);
  });

  it('lists a republished offer before a full page of other matches', async () => {
    const company = await createCompany(server);
    const offer = await createOffer(server, { company });
    await company.client.post(`/offers/${offer.id}/close`);
    server.clock.advanceTime({ days: 1 });
    await copyAndIndexOffer(server, await createOffer(server), Array(20).fill({}));
    server.clock.advanceTime({ days: 14 });

    await company.client.post(`/offers/${offer.id}/reopen`);

    expect((await searchOfferIds({ type: 'job' }))[0]).toBe(offer.id);
  });
});

describe('filters', () => {
  it.each([
    { trade: 'roofer' },
    { trade: ['roofer', 'painter'] },
    { country: 'DE' },
    { region: 'DE-BY' },
    { city: ' MUENCHEN ' },
    { type: 'contract' },
    { currency: 'EUR' },
    { payBasis: 'gross' },
    { contractForm: ['employment', 'self_employed'] },
    { withAccommodation: true },
    { excludedLanguage: 'de' },
  ])('filters by %j', async (filters) => {
    await createOffer(server, {
      pay: { ...HOURLY_PAY, currency: 'PLN', basis: 'net' },
      workConditions: { contractForm: 'agency', accommodation: 'none' },
      requiredLanguages: [{ language: 'de', level: 'basic' }],
    });
    const offer = await createOffer(server, {
      trade: 'roofer',
      region: 'DE-BY',
      city: 'München',
      type: 'contract',
      pay: HOURLY_PAY,
      workConditions: { contractForm: 'self_employed', accommodation: 'paid' },
      requiredLanguages: [{ language: 'en', level: 'basic' }],
    });

    expect(await searchOfferIds(filters)).toEqual([offer.id]);
  });

  it('filters by companyId', async () => {
    await createOffer(server);
    const offer = await createOffer(server);

    expect(await searchOfferIds({ companyId: offer.company.id })).toEqual([offer.id]);
  });

  it.each([{ withAccommodation: false }, { city: ' ' }, { searchText: '' }])('ignores %j', async (filters) => {
    const offer = await createOffer(server, { workConditions: { accommodation: 'free' } });

    expect(await searchOfferIds(filters)).toEqual([offer.id]);
  });

  it.each([
    ['radiusKm=50', 'localityId', 'required'],
    ['localityId=3083829', 'radiusKm', 'required'],
    ['localityId=3083829&radiusKm=201', 'radiusKm', 'too_large'],
    ['localityId=99999999999&radiusKm=10', 'localityId', 'too_large'],
    ['minHourlyPay=2000', 'currency', 'required'],
    ['minHourlyPay=20.5&currency=EUR', 'minHourlyPay', 'invalid'],
    ['withAccommodation=maybe', 'withAccommodation', 'invalid'],
    ['trade=astronaut', 'trade.0', 'invalid'],
  ])('rejects %s', async (queryString, path, code) => {
    const response = await server.createClient().get(`/offers?${queryString}`);

    expect(response.body.errors).toMatchObject([{ path, code }]);
  });
});

describe('minHourlyPay', () => {
  it.each([
    ['the top of an hourly range', HOURLY_PAY, null, 2400],
    ['a daily rate at 40 hours', { ...HOURLY_PAY, maxAmount: 20_000, period: 'day' }, null, 2500],
    ['a monthly salary at 30 hours', { ...HOURLY_PAY, maxAmount: 390_000, period: 'month' }, 30, 3000],
  ])('matches %s up to its hourly amount', async (_description, pay, weeklyHours, hourlyAmount) => {
    const offer = await createOffer(server, { pay, workConditions: { weeklyHours } });

    expect(await searchOfferIds({ minHourlyPay: hourlyAmount, currency: 'EUR' })).toEqual([offer.id]);
    expect(await searchOfferIds({ minHourlyPay: hourlyAmount + 1, currency: 'EUR' })).toEqual([]);
  });

  it.each([
    [1, 0],
    [999, 500],
    [1000, 999],
    [5000, 1100],
    [MAX_AMOUNT, MAX_AMOUNT],
  ])('matches an hourly amount of %i with a minimum of %i', async (minAmount, minHourlyPay) => {
    const offer = await createOffer(server, { pay: { ...HOURLY_PAY, minAmount, maxAmount: null } });

    expect(await searchOfferIds({ minHourlyPay, currency: 'EUR' })).toEqual([offer.id]);
  });

  it.each([
    ['no pay', null],
    ['a project price', { ...HOURLY_PAY, period: 'project' }],
    ['another currency', { ...HOURLY_PAY, currency: 'PLN' }],
  ])('excludes an offer with %s', async (_description, pay) => {
    await createOffer(server, { pay });

    expect(await searchOfferIds({ minHourlyPay: 0, currency: 'EUR' })).toEqual([]);
  });
});

describe('time windows', () => {
  const TITANIUM_OFFER = { description: 'Titanium pipes', region: 'DE-BB', city: 'Schwedt' };

  it.each([1, 10, 100, 1000])('pages in order through the matches of %i hours', async (hourCount) => {
    const closedOffer = await createOffer(server, { ...TITANIUM_OFFER, status: 'closed' });
    const ageArbitrary = fc.noBias(fc.nat(hourCount * 3_600_000));
    const agesMs = [...new Set(await fc.sample(ageArbitrary, { seed: 1, numRuns: 90 }))].sort(
      (first, second) => first - second,
    );
    const offers = await copyAndIndexOffer(
      server,
      closedOffer,
      agesMs.map((ageMs) => ({ status: 'open', closedAt: null, publishedAt: new Date(Date.UTC(2027, 0) - ageMs) })),
    );

    const offerIds = await searchOfferIds({ searchText: 'titan', localityId: LOCALITY_IDS.szczecin, radiusKm: 50 });

    expect(offerIds).toEqual(offers.map((offer) => offer.id));
  });

  it('finds an old match when more than a page of newer ones belong to a blocked company', async () => {
    const oldOffer = await createOffer(server, TITANIUM_OFFER);
    server.clock.advanceTime({ days: 30 });
    const company = await createCompany(server);
    await createOffers(server, 21, { ...TITANIUM_OFFER, company });
    const { client } = await createTradesperson(server);
    await client.put(`/blocks/${company.id}`);

    expect(await listOfferIds(client, { searchText: 'titan' })).toEqual([oldOffer.id]);
  });
});
