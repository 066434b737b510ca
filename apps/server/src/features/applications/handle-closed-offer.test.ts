import { expect, it } from 'vitest';
import { createApplication, getApplication } from '../../../test/factories/application-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it.each([
  ['submitted', 1],
  ['shortlisted', 1],
  ['accepted', 0],
  ['withdrawn', 0],
])('gives an applicant with status %s %i offer_closed notifications', async (status, expectedCount) => {
  const { company, offer, tradesperson } = await createApplication(server, { status });

  await company.client.post(`/offers/${offer.id}/close`);

  const notifications = await listNotifications(tradesperson);
  expect(notifications.filter(({ type }) => type === 'offer_closed')).toHaveLength(expectedCount);
});

it.each([
  ['submitted', { status: 'rejected', rejectionReason: 'offer_closed' }],
  ['shortlisted', { status: 'rejected', rejectionReason: 'offer_closed' }],
  ['accepted', { status: 'accepted', rejectionReason: null }],
])('with rejectWaiting, turns status %s into %j', async (status, expectedFields) => {
  const { application, company, offer, tradesperson } = await createApplication(server, { status });

  await company.client.post(`/offers/${offer.id}/close`, { rejectWaiting: true });

  expect(await getApplication(tradesperson, application)).toMatchObject(expectedFields);
});

it('with rejectWaiting, notifies of the rejection only', async () => {
  const { company, offer, tradesperson } = await createApplication(server);

  await company.client.post(`/offers/${offer.id}/close`, { rejectWaiting: true });

  expect(await listNotifications(tradesperson)).toMatchObject([{ type: 'application_status' }]);
});

it('with rejectWaiting, leaves the applicants of the company’s other offers', async () => {
  const { company, offer } = await createApplication(server);
  const { application } = await createApplication(server, { company });

  await company.client.post(`/offers/${offer.id}/close`, { rejectWaiting: true });

  expect((await getApplication(company, application)).status).toBe('submitted');
});

it('with rejectWaiting, rejects the applicants of an offer that has already closed', async () => {
  const { application, company, offer } = await createApplication(server);
  await company.client.post(`/offers/${offer.id}/close`);

  await company.client.post(`/offers/${offer.id}/close`, { rejectWaiting: true });

  expect((await getApplication(company, application)).status).toBe('rejected');
});
