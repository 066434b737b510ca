import { expect, it } from 'vitest';
import { MAX_PUSH_BATCH_SIZE } from '../../src/ports/push-sender.ts';
import { createOffer } from '../factories/offer-factories.ts';
import { acceptMessages } from '../start-expo-server.ts';
import { createDeployment } from './create-deployment.ts';
import { insertAlertSubscribers } from './insert-accounts.ts';
import { listPushMessages } from './inspect-pushes.ts';
import { listIntegrityViolations } from './list-integrity-violations.ts';
import { countOutcomes } from './measure-request.ts';
import { startMixedLoad } from './start-mixed-load.ts';

const RECIPIENT_COUNT = 1500;
const MAX_IN_FLIGHT_BATCH_COUNT = 3;

it('keeps every acknowledged write, and no partial write, when the API is killed 20 times', async () => {
  const deployment = await createDeployment();
  await Promise.all([deployment.startApi(), deployment.startWorker()]);
  // Without a pause, each SIGKILL interrupts requests.
  const load = await startMixedLoad(deployment, { pauseMs: 0 });

  for (let killCount = 0; killCount < 20; killCount++) {
    const [api] = deployment.apiPool;
    await api.stopProcess('SIGKILL');
    await deployment.startApi();
    deployment.apiPool.delete(api);
    await load.waitForOutcome('success');
  }
  await load.stop();

  expect(countOutcomes(load.listFailures())).toEqual({ connection_failed: expect.any(Number) });
  expect(await listIntegrityViolations(deployment, load)).toEqual([]);
});

it('resumes a fan-out within 5 minutes after the worker is killed, and repeats only the batches in flight', async () => {
  const deployment = await createDeployment();
  const [worker] = await Promise.all([deployment.startWorker(), deployment.startApi()]);
  const recipientIds = (await insertAlertSubscribers(deployment, 'roofer', RECIPIENT_COUNT)).map((user) => user.id);
  const load = await startMixedLoad(deployment, { clientCount: 1 });
  const offerId = crypto.randomUUID();
  const listPushedTokens = () =>
    listPushMessages(deployment)
      .filter((message) => message.data.offerId === offerId)
      .map((message) => message.to);
  // The push service stops responding after 5 batches, so the fan-out cannot end before the SIGKILL.
  const answeredMessageCount = 5 * MAX_PUSH_BATCH_SIZE;
  deployment.expoServer.handleRequest = (messages) =>
    listPushedTokens().length > answeredMessageCount ? undefined : acceptMessages(messages);
  await createOffer(deployment, { id: offerId, trade: 'roofer' });
  await expect.poll(() => listPushedTokens().length).toBeGreaterThan(answeredMessageCount);

  await worker.stopProcess('SIGKILL');
  deployment.expoServer.handleRequest = acceptMessages;
  await deployment.startWorker();
  await expect.poll(() => new Set(listPushedTokens()).size, { timeout: 300_000 }).toBe(RECIPIENT_COUNT);
  await load.stop();

  const inboxEntries = await deployment.database
    .selectFrom('notifications')
    .select('userId')
    .where('userId', 'in', recipientIds)
    .execute();
  expect(inboxEntries.map((entry) => entry.userId).sort()).toEqual(recipientIds.sort());
  expect(listPushedTokens().length - RECIPIENT_COUNT).toBeLessThanOrEqual(
    MAX_IN_FLIGHT_BATCH_COUNT * MAX_PUSH_BATCH_SIZE,
  );
  expect(await listIntegrityViolations(deployment, load)).toEqual([]);
});
