import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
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

it('runs one query for simultaneous lookups', async () => {
  const transformResult = vi.fn(({ result }) => result);
  const database = server.database.withPlugin({ transformQuery: ({ node }) => node, transformResult });
  const loader = createSessionUserLoader({ ...server.dependencies, database });

  await Promise.all([loader.findSessionUser(randomUUID()), loader.findSessionUser(randomUUID())]);

  expect(transformResult).toHaveBeenCalledOnce();
});
