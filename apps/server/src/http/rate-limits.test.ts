import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { consumeRateLimit } from './rate-limits.ts';

const server = await setUpTestServer();
const LIMIT = { name: 'actions_per_hour', maxCount: 2, window: { hours: 1 } };

async function countAcceptedActions(subject, actionCount) {
  const actions = Array.from({ length: actionCount }, () =>
    consumeRateLimit(server.database, LIMIT, subject, server.clock.getNow()),
  );
  const results = await Promise.allSettled(actions);
  return results.filter((result) => result.status === 'fulfilled').length;
}

it('accepts maxCount of several concurrent actions', async () => {
  expect(await countAcceptedActions('subject', 5)).toBe(2);
});

it('counts each subject separately', async () => {
  await countAcceptedActions('subject', 2);

  expect(await countAcceptedActions('other-subject', 2)).toBe(2);
});

it('starts a new count when the window has ended', async () => {
  await countAcceptedActions('subject', 2);
  server.clock.advanceTime({ hours: 1 });

  expect(await countAcceptedActions('subject', 3)).toBe(2);
});

it('purges only the counters whose window has ended', async () => {
  await countAcceptedActions('earlier-subject', 1);
  server.clock.advanceTime({ hours: 1 });
  await countAcceptedActions('subject', 1);

  await server.runTask('purge_rate_limit_counters');

  expect(await server.database.selectFrom('rateLimitCounters').select('subject').execute()).toEqual([
    { subject: 'subject' },
  ]);
});
