import { databaseConfigSchema } from './config.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { readEnvironment } from './read-environment.ts';

const migrationNames = await migrateDatabase(readEnvironment(databaseConfigSchema).DATABASE_URL);
console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
