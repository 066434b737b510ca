import { expect, it } from 'vitest';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const BASIC_GERMAN = { language: 'de', level: 'basic' };
const REQUIREMENTS = { requiredQualifications: ['iso_9606_1_141'], requiredLanguages: [BASIC_GERMAN] };

const server = await setUpTestServer();

it('gives a tradesperson the status of each requirement', async () => {
  const offer = await createOffer(server, REQUIREMENTS);
  const { client } = await createTradesperson(server, { languages: [BASIC_GERMAN] });

  const response = await client.get(`/offers/${offer.id}`);

  expect(response.body.requirementMatch.requirements).toMatchObject([
    { code: 'iso_9606_1_141', status: 'missing' },
    { code: 'de', status: 'met' },
  ]);
});

it('adds the match to each listed offer', async () => {
  await createOffer(server, REQUIREMENTS);
  const { client } = await createTradesperson(server, { languages: [BASIC_GERMAN] });

  const response = await client.get('/offers');

  expect(response.body.items).toMatchObject([{ requirementMatch: { metCount: 1, totalCount: 2 } }]);
});

it('gives a visitor no match', async () => {
  const offer = await createOffer(server, REQUIREMENTS);

  expect((await server.createClient().get(`/offers/${offer.id}`)).body.requirementMatch).toBeNull();
});
