import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const server = await setUpTestServer();

it.each([
  ['2027-01-08 11:04:43+00', '2027-01-08T11:04:43.000Z'],
  ['2027-01-08 11:04:43.1+00', '2027-01-08T11:04:43.100Z'],
  ['2027-01-08 11:04:43.012+00', '2027-01-08T11:04:43.012Z'],
  ['2027-01-08 11:04:43.123999+00', '2027-01-08T11:04:43.123Z'],
  ['2027-01-08 00:30:00+01', '2027-01-07T23:30:00.000Z'],
])('reads the timestamp %s as %s', async (literal, expectedText) => {
  const { rows } = await sql`select ${sql.lit(literal)}::timestamptz as created_at`.execute(server.database);

  expect(rows).toEqual([{ createdAt: expectedText }]);
});
