import { expect, it } from 'vitest';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createJobAlert } from '../../../test/factories/job-alert-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { notifyMatchingAlerts } from './notify-matching-alerts.ts';

const server = await setUpTestServer();

async function listNotifiedAlertIds() {
  const notifications = await server.database.selectFrom('notifications').select('data').orderBy('createdAt').execute();
  return notifications.map((notification) => notification.data.jobAlertId);
}

it('notifies the owner of a matching alert', async () => {
  const { tradesperson, jobAlert } = await createJobAlert(server);
  const offer = await createOffer(server);

  await server.runJobs();

  expect(await listNotifications(tradesperson)).toMatchObject([
    { data: { type: 'job_alert', offerId: offer.id, jobAlertId: jobAlert.id } },
  ]);
});

it('does not notify an inactive alert', async () => {
  await createJobAlert(server, { active: false });
  await createOffer(server);

  await server.runJobs();

  expect(await listNotifiedAlertIds()).toEqual([]);
});

it('matches an updated alert by its new filters', async () => {
  const { tradesperson, jobAlert } = await createJobAlert(server, { filters: { trade: ['painter'] } });
  await tradesperson.client.patch(`/job-alerts/${jobAlert.id}`, { filters: { trade: ['welder'] } });
  await createOffer(server, { trade: 'welder' });

  await server.runJobs();

  expect(await listNotifiedAlertIds()).toEqual([jobAlert.id]);
});

it('notifies nobody of an offer that closed before the worker ran', async () => {
  await createJobAlert(server);
  await createOffer(server, { status: 'closed' });

  await server.runJobs();

  expect(await listNotifiedAlertIds()).toEqual([]);
});

it('on reopening, notifies only the alerts that have not matched the offer before', async () => {
  const company = await createCompany(server);
  const { jobAlert: earlierAlert } = await createJobAlert(server);
  const offer = await createOffer(server, { company });
  await server.runJobs();
  await company.client.post(`/offers/${offer.id}/close`);
  const { jobAlert: laterAlert } = await createJobAlert(server);

  await company.client.post(`/offers/${offer.id}/reopen`);
  await server.runJobs();

  expect(await listNotifiedAlertIds()).toEqual([earlierAlert.id, laterAlert.id]);
});

it('keeps the earlier matches of an offer when it records further ones', async () => {
  await createJobAlert(server);
  const offer = await createOffer(server);
  await notifyMatchingAlerts(server.dependencies, offer.id);
  await createJobAlert(server);
  await notifyMatchingAlerts(server.dependencies, offer.id);

  await notifyMatchingAlerts(server.dependencies, offer.id);

  expect(await listNotifiedAlertIds()).toHaveLength(2);
});

it('notifies once when two jobs for one offer run in parallel', async () => {
  const { jobAlert } = await createJobAlert(server);
  const offer = await createOffer(server);

  await Promise.all([
    notifyMatchingAlerts(server.dependencies, offer.id),
    notifyMatchingAlerts(server.dependencies, offer.id),
  ]);

  expect(await listNotifiedAlertIds()).toEqual([jobAlert.id]);
});

it.each([
  ['tradesperson', 'company'],
  ['company', 'tradesperson'],
])('does not notify when the %s has blocked the %s', async (blockerRole, blockedRole) => {
  const users = {
    company: await createCompany(server),
    tradesperson: await createTradesperson(server, { visibleInSearch: true }),
  };
  await createJobAlert(server, { tradesperson: users.tradesperson });
  await getSuccessBody(users[blockerRole].client.put(`/blocks/${users[blockedRole].id}`));
  await createOffer(server, { company: users.company });

  await server.runJobs();

  expect(await listNotifiedAlertIds()).toEqual([]);
});

it.each(['tradesperson', 'company'])('does not notify when the %s is suspended', async (role) => {
  await createJobAlert(server);
  await createOffer(server);
  await server.database
    .updateTable('users')
    .set({ suspendedAt: server.clock.getNow() })
    .where('role', '=', role)
    .execute();

  await server.runJobs();

  expect(await listNotifiedAlertIds()).toEqual([]);
});
