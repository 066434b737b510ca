import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createOperator, reportOffer } from '../../../test/factories/moderation-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { exportSafetyRecords } from './safety-records.ts';

const server = await setUpTestServer();

it("removes a deleted account from the blocker's list", async () => {
  const { company, tradesperson } = await createApplication(server);
  await getSuccessBody(company.client.put(`/blocks/${tradesperson.id}`));

  await tradesperson.client.delete('/me');

  expect((await company.client.get('/blocks')).body.items).toEqual([]);
});

it("keeps a report about a deleted account, without the account's text", async () => {
  const { company, tradesperson } = await createApplication(server);
  const report = await getSuccessBody(
    company.client.post('/reports', { targetType: 'candidate', targetId: tradesperson.id, reason: 'spam' }),
  );

  await tradesperson.client.delete('/me');

  const queue = await (await createOperator(server)).get('/moderation');
  expect(queue.body).toContain(report.id);
  expect(queue.body).not.toContain(tradesperson.profile.displayName);
});

it('exports a block and a report to their author only', async () => {
  const { company, offer, tradesperson } = await createApplication(server);
  await reportOffer(server, offer, { reporter: tradesperson });
  await tradesperson.client.put(`/blocks/${company.id}`);

  expect(await exportSafetyRecords(server.database, tradesperson.id)).toMatchObject({
    blocks: [{ blockedId: company.id }],
    reports: [{ targetId: offer.id }],
  });
  expect(await exportSafetyRecords(server.database, company.id)).toMatchObject({ blocks: [], reports: [] });
});
