import { expect, it } from 'vitest';
import { createCompany } from '../../../test/factories/company-factories.ts';
import {
  createOperator,
  OPERATOR_EMAIL,
  removeOffer,
  reportOffer,
  RESTRICTION,
} from '../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

function listLoggedActions() {
  return server.database.selectFrom('moderationActions').selectAll().execute();
}

it('hides the offer from the list and from its own route', async () => {
  const offer = await createOffer(server);

  await removeOffer(server, offer);

  expect((await server.createClient().get('/offers')).body.items).toEqual([]);
  expect((await server.createClient().get(`/offers/${offer.id}`)).status).toBe(404);
});

it.each(['open', 'closed'])('keeps the company from reopening an offer that was %s when removed', async (status) => {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company, status });
  await removeOffer(server, offer);

  expect((await company.client.post(`/offers/${offer.id}/reopen`)).status).toBe(409);
});

it('logs the operator, the reason and the ground', async () => {
  const offer = await createOffer(server);
  const { reason, ...violation } = RESTRICTION;

  await removeOffer(server, offer);

  expect(await listLoggedActions()).toMatchObject([
    {
      type: 'remove_offer',
      operatorEmail: OPERATOR_EMAIL,
      userId: offer.company.id,
      offerId: offer.id,
      reason,
      violation,
    },
  ]);
});

it('logs concurrent removals once', async () => {
  const path = `/moderation/offers/${(await createOffer(server)).id}`;
  const operator = await createOperator(server);

  await Promise.all([operator.submitForm(path, RESTRICTION), operator.submitForm(path, RESTRICTION)]);

  expect(await listLoggedActions()).toHaveLength(1);
});

it("closes the offer's reports and no others", async () => {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company });
  const report = await reportOffer(server, offer);
  const otherReport = await reportOffer(server, await createOffer(server, { company }));

  await removeOffer(server, offer);

  const queue = await (await createOperator(server)).get('/moderation');
  expect(queue.body).not.toContain(report.id);
  expect(queue.body).toContain(otherReport.id);
});

it('shows the form again, with its input, when the reason is blank', async () => {
  const offer = await createOffer(server);
  const operator = await createOperator(server);

  const response = await operator.submitForm(`/moderation/offers/${offer.id}`, { ...RESTRICTION, reason: ' ' });

  expect(response.status).toBe(400);
  expect(response.body).toContain('This field is required.');
  expect(response.body).toContain(`value="${RESTRICTION.provision}"`);
});
