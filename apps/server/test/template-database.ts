import { createTemporaryDatabase, dropDatabase } from '@fach/dev-server/local-databases';
import { migrateDatabase } from '../src/database/migrate-database.ts';

/** Creates the migrated database that each test file copies. Test processes inherit its URL. */
export async function createTemplateDatabase() {
  process.env.TEMPLATE_DATABASE_URL = await createTemporaryDatabase();
  try {
    await migrateDatabase(process.env.TEMPLATE_DATABASE_URL);
  } catch (error) {
    await dropTemplateDatabase();
    throw error;
  }
}

export async function dropTemplateDatabase() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}

export function copyTemplateDatabase() {
  return createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
}
