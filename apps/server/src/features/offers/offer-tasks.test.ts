import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { createOffer, createOffers } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function createOwnOffer(offerFields = {}) {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company, ...offerFields });
  return { company, offer, path: `/offers/${offer.id}` };
}

/** Runs each task twice at once, as two workers might. */
async function runExpiryTasksAfter(duration) {
  server.clock.advanceTime(duration);
  for (const taskName of ['send_offer_expiry_reminders', 'close_expired_offers']) {
    await Promise.all([server.runTask(taskName), server.runTask(taskName)]);
  }
}

async function listNotificationData(user) {
  return (await listNotifications(user)).map((notification) => notification.data);
}

it.each([
  [59, 'open'],
  [60, 'closed'],
])('leaves an offer of %i days %s', async (days, expectedStatus) => {
  const { company, path } = await createOwnOffer();

  await runExpiryTasksAfter({ days });

  expect((await company.client.get(path)).body.status).toBe(expectedStatus);
});

it('closes a backlog of more than one batch', async () => {
  await createOffers(server, 21);
  server.clock.advanceTime({ days: 90 });

  await server.runTask('close_expired_offers');

  expect((await server.createClient().get('/offers')).body.items).toEqual([]);
});

it('tells a waiting applicant once that the offer has closed', async () => {
  const { application, tradesperson } = await createApplication(server);

  await runExpiryTasksAfter({ days: 60 });

  expect(await listNotificationData(tradesperson)).toEqual([{ type: 'offer_closed', applicationId: application.id }]);
});

it('reminds the company once, from a week before', async () => {
  const { company, offer } = await createOwnOffer();

  await runExpiryTasksAfter({ days: 53 });
  await runExpiryTasksAfter({ days: 1 });

  expect(await listNotificationData(company)).toEqual([{ type: 'offer_expiring', offerId: offer.id }]);
});

it.each([
  [52, 0],
  [59, 1],
  [61, 0],
])('a first run after %i days sends %i reminders', async (days, expectedCount) => {
  const { company } = await createOwnOffer();

  await runExpiryTasksAfter({ days });

  expect(await listNotificationData(company)).toHaveLength(expectedCount);
});

it('reminds the company again after an extension', async () => {
  const { company, path } = await createOwnOffer();
  await runExpiryTasksAfter({ days: 55 });
  await company.client.post(`${path}/extend`);

  await runExpiryTasksAfter({ days: 55 });

  expect(await listNotificationData(company)).toHaveLength(2);
});

it.each([
  ['extend', 'open'],
  ['reopen', 'closed'],
])('counts 60 days from %s', async (action, status) => {
  const { company, path } = await createOwnOffer({ status });
  server.clock.advanceTime({ days: 10 });

  const { body: offer } = await company.client.post(`${path}/${action}`);

  expect(Date.parse(offer.expiresAt) - Date.parse(offer.updatedAt)).toBe(60 * 24 * 60 * 60 * 1000);
});

it('keeps publishedAt when an offer is extended', async () => {
  const { company, offer, path } = await createOwnOffer();
  server.clock.advanceTime({ days: 55 });

  expect((await company.client.post(`${path}/extend`)).body.publishedAt).toBe(offer.publishedAt);
});

it('returns 409 for extending a closed offer', async () => {
  const { company, path } = await createOwnOffer({ status: 'closed' });

  expect((await company.client.post(`${path}/extend`)).body).toMatchObject({ status: 409, code: 'offer_closed' });
});
