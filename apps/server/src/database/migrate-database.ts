import fs from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import { acquireLock } from './acquire-lock.ts';
import { createConnectionPool, createDatabase } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

/** Migrates the job queue and the application's tables, and returns the names of the applied migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await using database = createDatabase(createConnectionPool(databaseUrl, { timeoutSeconds: 0 }));
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY });
  const migrator = new Migrator({ db: database, provider });

  // This transaction only holds the lock, which lets several machines run the command at once.
  return await database.transaction().execute(async (transaction) => {
    await acquireLock(transaction, 'migrations');
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => undefined) });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) {
      throw new Error(
        `migration ${results.find((result) => result.status === 'Error')?.migrationName ?? 'set-up'} failed`,
        { cause: error },
      );
    }
    return results.map((result) => result.migrationName);
  });
}
