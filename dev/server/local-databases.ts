import { randomBytes } from 'node:crypto';
import type { Database } from '@fach/server/database/database';
import postgres from 'postgres';

export function getDevelopmentDatabaseUrl(): string {
  if (!process.env.DATABASE_URL) {
    throw new Error('DATABASE_URL is not set; the npm scripts read its default from development.env');
  }
  return process.env.DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs `callback` on the server's maintenance database. Exits with one line if the server is unreachable. */
async function withMaintenanceConnection(callback: (sql: postgres.Sql) => Promise<unknown>): Promise<void> {
  const url = getSiblingDatabaseUrl('postgres');
  const sql = postgres(url, { max: 1, connect_timeout: 10, onnotice: () => undefined });
  await sql`select`.catch((error: unknown) => {
    const { code, message } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot connect to PostgreSQL at ${new URL(url).host} (${message || String(code)}). Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  });
  try {
    await callback(sql);
  } finally {
    await sql.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await withMaintenanceConnection(async (sql) => {
    const rows = await sql`select from pg_database where datname = ${databaseName}`;
    if (rows.count === 0) {
      await sql`create database ${sql(databaseName)}`;
    }
  });
}

/** Creates a database with a random name, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `fach_temporary_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await withMaintenanceConnection((sql) => sql`create database ${sql(databaseName)} template ${sql(templateName)}`);
  return getSiblingDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceConnection(
    (sql) => sql`drop database if exists ${sql(getDatabaseName(databaseUrl))} with (force)`,
  );
}

export async function hasUsers(database: Database): Promise<boolean> {
  return (await database.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}
