import { expect, it, vi } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { registerPushToken } from '../../../test/factories/notification-factories.ts';
import { notifyUser } from '../../../test/notify-user.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { createWorker } from '../../create-worker.ts';

const server = await setUpTestServer();
const POLL_OPTIONS = { timeout: 20_000 };

it('sends an immediate push while the requests of four fan-outs are pending', async () => {
  const user = await createUser(server);
  await registerPushToken(user);
  for (let index = 0; index < 4; index++) await notifyUser(server, user, { count: 300 });
  const bulkResponse = Promise.withResolvers();
  const { sendMessages } = server.pushSender;
  const sendSpy = vi.spyOn(server.pushSender, 'sendMessages').mockImplementation(async (messages, priority) => {
    if (priority === 'bulk') await bulkResponse.promise;
    return sendMessages(messages, priority);
  });
  const worker = createWorker(server.dependencies);

  try {
    await expect.poll(() => sendSpy.mock.calls.length, POLL_OPTIONS).toBe(3);
    await notifyUser(server, user);

    await expect.poll(() => server.pushSender.sentMessages, POLL_OPTIONS).toHaveLength(1);
  } finally {
    bulkResponse.resolve();
    await worker.stop();
  }
});
