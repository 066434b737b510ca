import { expect, it } from 'vitest';
import { databaseConfigSchema } from './config.ts';

function parseDatabaseUrl(queryString) {
  return databaseConfigSchema.safeParse({ DATABASE_URL: `postgres://localhost/fach?${queryString}` });
}

it('accepts a DATABASE_URL with sslmode', () => {
  expect(parseDatabaseUrl('sslmode=require').success).toBe(true);
});

it.each(['timezone=Europe/Warsaw', 'sslmode=require&datestyle=German'])(
  'rejects a DATABASE_URL with %s',
  (queryString) => {
    expect(parseDatabaseUrl(queryString).success).toBe(false);
  },
);
