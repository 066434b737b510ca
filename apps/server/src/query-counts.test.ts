import { expect, it } from 'vitest';
import { createApplication } from '../test/factories/application-factories.ts';
import { createInvitation } from '../test/factories/invitation-factories.ts';
import { createJobAlert } from '../test/factories/job-alert-factories.ts';
import { createMessage } from '../test/factories/message-factories.ts';
import { createOffer, saveOffer } from '../test/factories/offer-factories.ts';
import { createCandidate } from '../test/factories/profile-factories.ts';
import { setUpTestServer } from '../test/set-up-test-server.ts';
import { createServer } from './create-server.ts';

const server = await setUpTestServer();

/** Adds one item to each list of `company` and `tradesperson`. */
async function createListItems({ application, company, offer, tradesperson }, trade) {
  const otherOffer = await createOffer(server, {
    company,
    trade,
    requiredQualifications: ['iso_9606_1_141'],
    requiredLanguages: [{ language: 'de', level: 'basic' }],
  });
  await saveOffer(tradesperson, otherOffer);
  await createApplication(server, { company, offer: otherOffer, tradesperson });

  const candidate = await createCandidate(server);
  await company.client.put(`/saved-candidates/${candidate.id}`);
  await createInvitation(server, { company, offer: otherOffer, tradesperson: candidate });
  await createApplication(server, { company, offer, tradesperson: candidate });

  await createMessage(company, application);
  await createJobAlert(server, { tradesperson, filters: { trade: [trade] } });
}

async function measureList(user, url) {
  let queryCount = 0;
  const database = server.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => {
      queryCount++;
      return result;
    },
  });
  const httpServer = createServer({ ...server.dependencies, database });
  const response = await httpServer.inject({ url, headers: { authorization: `Bearer ${user.token}` } });
  await httpServer.close();
  return { queryCount, itemCount: response.json().items.length };
}

it.each([
  ['tradesperson', '/offers'],
  ['tradesperson', '/saved-offers'],
  ['tradesperson', '/job-alerts'],
  ['tradesperson', '/applications'],
  ['tradesperson', '/applications/:applicationId/messages'],
  ['company', '/me/offers'],
  ['company', '/offers/:offerId/applications'],
  ['company', '/candidates'],
  ['company', '/saved-candidates'],
  ['company', '/invitations'],
  ['company', '/notifications'],
])('runs no query per item when a %s requests %s', async (role, route) => {
  const records = await createApplication(server);
  const url = route.replace(':offerId', records.offer.id).replace(':applicationId', records.application.id);
  await createListItems(records, 'welder');
  const shortList = await measureList(records[role], url);
  await createListItems(records, 'fitter');

  const longList = await measureList(records[role], url);

  expect(longList.itemCount).toBeGreaterThan(shortList.itemCount);
  expect(longList.queryCount).toBe(shortList.queryCount);
});
