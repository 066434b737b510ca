import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';

/** Omits the tables that only migrations write, and generated columns. */
async function listWritableTables(database) {
  const { rows } = await sql`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as column_list
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
      and table_name !~ '^(kysely|localit)'
    group by table_name
  `.execute(database);
  return rows;
}

async function createDatabaseSnapshot(database) {
  const deletions = [];
  const insertions = [];
  await sql`create schema snapshot`.execute(database);
  for (const { name, columnList } of await listWritableTables(database)) {
    const [table, copy, columns] = [sql.id('public', name), sql.id('snapshot', name), sql.raw(columnList)];
    await sql`create table ${copy} as select ${columns} from ${table}`.execute(database);
    deletions.push(sql`${sql.id(name)} as (delete from ${table})`);
    insertions.push(sql`${sql.id(name)} as (insert into ${table} (${columns}) overriding system value table ${copy})`);
  }

  // Foreign keys are checked at the end of a statement, so the order of the tables does not matter.
  return async () => {
    await sql`with ${sql.join(deletions)} delete from graphile_worker._private_jobs`.execute(database);
    await sql`with ${sql.join(insertions)} select`.execute(database);
  };
}

/** Returns a function that restores the current rows and stored files of `server`, and empties its job queue. */
export async function createSnapshot(server) {
  const restoreDatabase = await createDatabaseSnapshot(server.database);
  const filePaths = (await readdir(server.fileDirectory)).map((fileKey) => path.join(server.fileDirectory, fileKey));
  const contents = await Promise.all(filePaths.map((filePath) => readFile(filePath)));

  return async () => {
    await restoreDatabase();
    await Promise.all(filePaths.map((filePath, index) => writeFile(filePath, contents[index])));
  };
}
