import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { reservePorts } from '@fach/server/test/operations/reserve-ports';
import { expect, it } from 'vitest';

it('exits with one line that says what to do when PostgreSQL is unreachable', async () => {
  const [closedPort] = await reservePorts(1);

  const result = spawnSync(process.execPath, [path.join(import.meta.dirname, 'prepare-database.ts')], {
    env: { DATABASE_URL: `postgres://postgres@127.0.0.1:${closedPort}/fach_dev` },
    encoding: 'utf8',
  });

  expect(result.status).toBe(1);
  expect(result.stderr).toMatch(/^Cannot connect to PostgreSQL .* set DATABASE_URL\.\n$/);
});
