import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

function patchStatus(user, application, status) {
  return user.client.patch(`/applications/${application.id}`, { status });
}

it('records each change as an event, oldest first', async () => {
  const { application, company } = await createApplication(server, { status: 'shortlisted' });

  const response = await patchStatus(company, application, 'accepted');

  expect(response.body.events).toMatchObject([
    { fromStatus: null, toStatus: 'submitted' },
    { fromStatus: 'submitted', toStatus: 'shortlisted' },
    { fromStatus: 'shortlisted', toStatus: 'accepted' },
  ]);
});

it.each([
  ['tradesperson', 'submitted', 'accepted'],
  ['tradesperson', 'accepted', 'withdrawn'],
  ['company', 'submitted', 'withdrawn'],
  ['company', 'rejected', 'accepted'],
  ['company', 'withdrawn', 'shortlisted'],
])('returns 409 when the %s changes %s to %s', async (role, fromStatus, toStatus) => {
  const { application, ...users } = await createApplication(server, { status: fromStatus });

  const response = await patchStatus(users[role], application, toStatus);

  expect(response.body).toMatchObject({ status: 409, code: 'invalid_status_transition' });
});

it('lets one of several concurrent final changes win', async () => {
  const { application, company, tradesperson } = await createApplication(server);

  const responses = await Promise.all([
    patchStatus(company, application, 'accepted'),
    patchStatus(company, application, 'rejected'),
    patchStatus(tradesperson, application, 'withdrawn'),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
  expect((await company.client.get(`/applications/${application.id}`)).body.events).toHaveLength(2);
});

it('lets the company decide after the offer has closed', async () => {
  const { application, company, offer } = await createApplication(server);
  await company.client.post(`/offers/${offer.id}/close`);

  expect((await patchStatus(company, application, 'accepted')).body.status).toBe('accepted');
});

it('returns 404 to another company', async () => {
  const { application } = await createApplication(server);

  expect((await patchStatus(await createCompany(server), application, 'rejected')).status).toBe(404);
});

it('notifies the tradesperson of each decision', async () => {
  const { application, company, tradesperson } = await createApplication(server, { status: 'shortlisted' });

  await patchStatus(company, application, 'accepted');

  const data = { type: 'application_status', applicationId: application.id };
  expect(await listNotifications(tradesperson)).toMatchObject([{ data }, { data }]);
});

it('notifies only the company of a withdrawal', async () => {
  const { application, company, tradesperson } = await createApplication(server);

  await patchStatus(tradesperson, application, 'withdrawn');

  expect(await listNotifications(company)).toHaveLength(2);
  expect(await listNotifications(tradesperson)).toEqual([]);
});

it('sends status_changed once for a repeated change', async () => {
  const { application, company } = await createApplication(server);
  await company.client.patch('/me', { analyticsConsent: true });

  await Promise.all([patchStatus(company, application, 'accepted'), patchStatus(company, application, 'accepted')]);

  expect(server.analytics.capturedEvents).toMatchObject([{ name: 'status_changed', userId: company.id }]);
});

it.each([
  ['rejected', { rejectionReason: 'position_filled' }],
  ['accepted', { status: 400, errors: [{ path: 'rejectionReason' }] }],
])('answers a rejectionReason for status %s with %j', async (status, expectedBody) => {
  const { application, company } = await createApplication(server);

  const response = await company.client.patch(`/applications/${application.id}`, {
    status,
    rejectionReason: 'position_filled',
  });

  expect(response.body).toMatchObject(expectedBody);
});
