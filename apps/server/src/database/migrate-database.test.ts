import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '@fach/dev-server/local-databases';
import postgres from 'postgres';
import { describe, expect, it, onTestFinished } from 'vitest';
import { copyTemplateDatabase } from '../../test/template-database.ts';
import { migrateDatabase } from './migrate-database.ts';

const RELEASE_DUMP_PATH = path.join(import.meta.dirname, '../../test/release-1.0.0.sql');

/** The database is dropped when the test finishes. */
function connectToDatabase(databaseUrl) {
  const sql = postgres(databaseUrl, { max: 1 });
  onTestFinished(async () => {
    await sql.end();
    await dropDatabase(databaseUrl);
  });
  return sql;
}

async function restoreReleaseDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const sql = connectToDatabase(databaseUrl);
  await sql.file(RELEASE_DUMP_PATH);
  return { databaseUrl, sql };
}

async function readRowsByTable(sql) {
  const rowsByTable = {};
  for (const { tablename } of await sql`select tablename from pg_tables where schemaname = 'public'`) {
    const rows = await sql`select to_jsonb(record) as record from ${sql(tablename)} as record`;
    rowsByTable[tablename] = rows.map((row) => row.record);
  }
  return rowsByTable;
}

async function listSchemaDefinitions(sql) {
  const rows = await sql`
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default, generation_expression)
      as definition
    from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select definition from pg_views where schemaname = 'public'
    union select conrelid::regclass || ' ' || pg_get_constraintdef(oid) from pg_constraint
      where connamespace = 'public'::regnamespace
  `;
  return rows.map((row) => row.definition).sort();
}

describe('a database of release 1.0.0', () => {
  it('has a row in every table', async () => {
    const { sql } = await restoreReleaseDatabase();

    const rowsByTable = await readRowsByTable(sql);

    expect(Object.keys(rowsByTable).filter((tableName) => rowsByTable[tableName].length === 0)).toEqual([]);
  });

  it('keeps every row and value when it is migrated', async () => {
    const { databaseUrl, sql } = await restoreReleaseDatabase();
    const expectedRowsByTable = await readRowsByTable(sql);

    await migrateDatabase(databaseUrl);

    const rowsByTable = await readRowsByTable(sql);
    for (const [tableName, expectedRows] of Object.entries(expectedRowsByTable)) {
      for (const expectedRow of expectedRows) {
        expect(rowsByTable[tableName], tableName).toContainEqual(expect.objectContaining(expectedRow));
      }
    }
  });

  it('has the schema of a new database after it is migrated', async () => {
    const { databaseUrl, sql } = await restoreReleaseDatabase();
    const expectedDefinitions = await listSchemaDefinitions(connectToDatabase(await copyTemplateDatabase()));

    await migrateDatabase(databaseUrl);

    expect(await listSchemaDefinitions(sql)).toEqual(expectedDefinitions);
  });
});
