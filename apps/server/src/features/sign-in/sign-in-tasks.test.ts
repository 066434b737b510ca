import { expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it.each(['sessions', 'signInChallenges'])('purges only the expired rows of %s', async (tableName) => {
  await createUser(server);
  server.clock.advanceTime({ days: 181 });
  await createUser(server);

  await server.runTask('purge_sign_in_records');

  expect(await server.database.selectFrom(tableName).select('id').execute()).toHaveLength(1);
});
