import { beforeEach, expect, it, vi } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { registerPushToken } from '../../../test/factories/notification-factories.ts';
import { notifyUser } from '../../../test/notify-user.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();
const INVALID_TOKEN = { status: 'invalid_token', errorCode: 'DeviceNotRegistered' };
let token;

async function checkReceiptsAfter(duration) {
  server.clock.advanceTime(duration);
  await server.runTask('check_push_receipts');
  await server.runJobs();
}

function listRows(tableName) {
  return server.database.selectFrom(tableName).selectAll().execute();
}

beforeEach(async () => {
  const user = await createUser(server);
  token = await registerPushToken(user);
  await notifyUser(server, user);
  await server.runJobs();
});

it('deletes a token that its receipt reports as invalid', async () => {
  server.pushSender.receiptFailures.set(token, INVALID_TOKEN);

  await checkReceiptsAfter({ minutes: 15 });

  expect(await listRows('pushTokens')).toEqual([]);
});

it.each([
  [10, 1],
  [15, 0],
])('after %i minutes, keeps %i tickets of a delivered push', async (minutes, expectedCount) => {
  await checkReceiptsAfter({ minutes });

  expect(await listRows('pushTickets')).toHaveLength(expectedCount);
});

it('asks again for a receipt that was not available', async () => {
  server.pushSender.receiptFailures.set(token, INVALID_TOKEN);
  vi.spyOn(server.pushSender, 'fetchReceipts').mockResolvedValueOnce(new Map());
  await checkReceiptsAfter({ minutes: 15 });

  await checkReceiptsAfter({ minutes: 5 });

  expect(await listRows('pushTokens')).toEqual([]);
});

it('deletes a ticket that has no receipt after 24 hours', async () => {
  vi.spyOn(server.pushSender, 'fetchReceipts').mockResolvedValue(new Map());

  await checkReceiptsAfter({ hours: 24 });

  expect(await listRows('pushTickets')).toEqual([]);
});

it('resends a message three times while its receipt is retryable', async () => {
  server.pushSender.receiptFailures.set(token, { status: 'retryable', errorCode: 'MessageRateExceeded' });

  for (let runIndex = 0; runIndex < 5; runIndex++) await checkReceiptsAfter({ minutes: 15 });

  expect(server.pushSender.sentMessages).toHaveLength(4);
});
