import { getRegionCurrency, MINOR_UNITS_PER_UNIT } from '@fach/domain/offers/money';
import { createTestImage } from '@fach/server/test/create-test-image';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { putLogo } from '@fach/server/test/factories/file-factories';
import { getSuccessBody } from '@fach/server/test/factories/get-success-body';
import { createOffer, HOURLY_PAY } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { addQualification } from '@fach/server/test/factories/qualification-factories';
import { setUpTestServer } from '@fach/server/test/set-up-test-server';
import { expect, it } from 'vitest';
import companies from './demo/companies.json' with { type: 'json' };
import { pickItem } from './demo/demo-marketplace.ts';
import offerTexts from './demo/offer-texts.json' with { type: 'json' };

const TRADES = ['welder', 'fitter', 'pipefitter'];
const OFFER_TEXTS = offerTexts.filter(({ trade }) => TRADES.includes(trade));
const OFFER_COUNT = 20;
const MAX_PAGE_BYTES = 3000;
// No two timestamps share their minutes, seconds or milliseconds.
const PUBLICATION_INTERVAL_MS = 1_234_567;

const server = await setUpTestServer();

/** Each offer has its own company, logo and pay. The random ids are the part of a page that does not compress. */
async function createDistinctOffer(index) {
  const { name, region, cities } = pickItem(companies, index);
  const { minHourlyPay, maxHourlyPay, ...text } = pickItem(OFFER_TEXTS, index);
  const company = await createCompany(server, { name });
  const logo = await createTestImage().png().toBuffer();
  await getSuccessBody(putLogo(company, logo));
  server.clock.advanceTime({ milliseconds: PUBLICATION_INTERVAL_MS });
  await createOffer(server, {
    ...text,
    company,
    region,
    city: pickItem(cities, index),
    pay: {
      ...HOURLY_PAY,
      minAmount: Math.round((minHourlyPay + index / 2) * MINOR_UNITS_PER_UNIT),
      maxAmount: Math.round((maxHourlyPay + index) * MINOR_UNITS_PER_UNIT),
      currency: getRegionCurrency(region),
    },
  });
}

it('sends a tradesperson a page of 20 offers for their trades in at most 3,000 bytes', async () => {
  for (let index = 0; index < OFFER_COUNT; index++) {
    await createDistinctOffer(index);
  }
  const tradesperson = await createTradesperson(server, {
    trades: TRADES,
    languages: [{ language: 'de', level: 'basic' }],
  });
  await addQualification(tradesperson, 'iso_9606_1_135');

  const response = await tradesperson.client.get(`/offers?trade=${TRADES.join('&trade=')}`, {
    'accept-encoding': 'br, gzip',
  });

  expect(response.body.items).toHaveLength(OFFER_COUNT);
  expect(Number.parseInt(response.headers.get('content-length'))).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});
