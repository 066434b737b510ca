import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createMessage } from '../../../test/factories/message-factories.ts';
import { removeOffer } from '../../../test/factories/moderation-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

function runTaskAfterDays(days) {
  server.clock.advanceTime({ days });
  return server.runTask('send_application_reminders');
}

async function listReminders(company) {
  return (await listNotifications(company)).filter(({ type }) => type === 'applications_waiting');
}

it.each([
  [6.9, 0],
  [7, 1],
  [30, 1],
  [91, 0],
])('after %d days without a response, sends %i reminders', async (days, expectedCount) => {
  const { company } = await createApplication(server);

  await runTaskAfterDays(days);

  expect(await listReminders(company)).toHaveLength(expectedCount);
});

it('sends one reminder when two jobs run concurrently', async () => {
  const { company } = await createApplication(server);

  await Promise.all([runTaskAfterDays(7), runTaskAfterDays(0)]);

  expect(await listReminders(company)).toHaveLength(1);
});

it.each([
  [6.9, 1],
  [7, 2],
])('%d days after the first reminder, has sent %i', async (days, expectedCount) => {
  const { company } = await createApplication(server);
  await runTaskAfterDays(7);

  await runTaskAfterDays(days);

  expect(await listReminders(company)).toHaveLength(expectedCount);
});

it('names the offer with the most unanswered applications', async () => {
  const { company } = await createApplication(server);
  const { offer } = await createApplication(server, { company });
  await createApplication(server, { company, offer });

  await runTaskAfterDays(7);

  expect(await listReminders(company)).toMatchObject([{ data: { offerId: offer.id } }]);
});

it.each(['shortlisted', 'withdrawn'])('ignores a %s application', async (status) => {
  const { company } = await createApplication(server, { status });

  await runTaskAfterDays(7);

  expect(await listReminders(company)).toEqual([]);
});

it('ignores an application that the company has answered with a message', async () => {
  const { application, company } = await createApplication(server);
  await createMessage(company, application);

  await runTaskAfterDays(7);

  expect(await listReminders(company)).toEqual([]);
});

it('counts an application to an offer that the company has closed', async () => {
  const { company, offer } = await createApplication(server);
  await getSuccessBody(company.client.post(`/offers/${offer.id}/close`, { rejectWaiting: false }));

  await runTaskAfterDays(7);

  expect(await listReminders(company)).toHaveLength(1);
});

it('ignores an application to an offer that an operator has removed', async () => {
  const { company, offer } = await createApplication(server);
  await removeOffer(server, offer);

  await runTaskAfterDays(7);

  expect(await listReminders(company)).toEqual([]);
});
