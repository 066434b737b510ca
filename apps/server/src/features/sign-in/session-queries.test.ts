import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { createSessionUserLoader } from './session-queries.ts';

const server = await setUpTestServer();

it.each([
  ['succeeded', randomUUID()],
  ['failed', 'not-a-uuid'],
])('counts no pending lookup after a batch has %s', async (_outcome, sessionId) => {
  const loader = createSessionUserLoader(server.dependencies);

  await Promise.allSettled([loader.findSessionUser(sessionId), loader.findSessionUser(sessionId)]);

  expect(loader.countPendingLookups()).toBe(0);
});
