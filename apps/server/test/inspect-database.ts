import { sql } from 'kysely';

/** The tables that hold no data of an account. Every other table must be covered by deletion and by the export. */
const NON_ACCOUNT_TABLES = [
  'job_alert_matches',
  'kysely_migration',
  'kysely_migration_lock',
  'localities',
  'locality_keys',
  'operator_sessions',
  'push_batches',
  'push_tickets',
  'worker_heartbeats',
];

async function listTables(database) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(database);
  return rows.map((row) => row.tablename).sort();
}

export async function listAccountTables(database) {
  return (await listTables(database)).filter((tableName) => !NON_ACCOUNT_TABLES.includes(tableName));
}

/** Returns the names of the tables, the job queue included, that have a row whose text matches the regex `pattern`. */
export async function searchDatabase(database, pattern) {
  const matchingTables = [];
  for (const tableName of [...(await listTables(database)), 'graphile_worker._private_jobs']) {
    const { rows } = await sql`
      select 1 as found from ${sql.table(tableName)} as record where record::text ~* ${pattern} limit 1
    `.execute(database.withoutPlugins());
    if (rows.length > 0) matchingTables.push(tableName);
  }
  return matchingTables;
}

/** Returns, as `table.column`, the foreign keys to `users` in which none of `userIds` occurs. */
export async function listUnusedUserReferences(database, userIds) {
  const { rows: references } = await sql`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass
  `.execute(database);

  const unusedReferences = [];
  for (const { tableName, columnName } of references) {
    const row = await database.selectFrom(tableName).selectAll().where(columnName, 'in', userIds).executeTakeFirst();
    if (!row) unusedReferences.push(`${tableName}.${columnName}`);
  }
  return unusedReferences;
}

export async function countBlockedStatements(database) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}
