import { expect, it, vi } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { registerPushToken } from '../../../test/factories/notification-factories.ts';
import { notifyUser } from '../../../test/notify-user.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it('sends an immediate push before a fan-out that was enqueued earlier', async () => {
  const user = await createUser(server);
  await registerPushToken(user);
  await notifyUser(server, user, { count: 101 });
  await notifyUser(server, user);
  const sendSpy = vi.spyOn(server.pushSender, 'sendMessages');

  await server.runJobs();

  expect(sendSpy.mock.calls.map(([_messages, priority]) => priority)).toEqual(['immediate', 'bulk', 'bulk']);
});

it('sends nothing for a transaction that is rolled back', async () => {
  const user = await createUser(server);
  await registerPushToken(user);
  const transaction = await server.database.startTransaction().execute();
  await notifyUser({ ...server, database: transaction }, user);
  await transaction.rollback().execute();

  await server.runJobs();

  expect(server.pushSender.sentMessages).toEqual([]);
});
