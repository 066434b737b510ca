import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { createConnectionPool, createDatabase } from './database.ts';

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

it("ignores the database's default time zone and date style", async () => {
  const databaseName = sql.id(new URL(server.config.DATABASE_URL).pathname.slice(1));
  await sql`alter database ${databaseName} set timezone = 'Europe/Warsaw'`.execute(server.database);
  await sql`alter database ${databaseName} set datestyle = 'German'`.execute(server.database);
  await using database = createDatabase(createConnectionPool(server.config.DATABASE_URL));

  const { rows } = await sql`select '2027-01-08 11:04:43+00'::timestamptz as created_at`.execute(database);

  expect(rows).toEqual([{ createdAt: '2027-01-08T11:04:43.000Z' }]);
});
