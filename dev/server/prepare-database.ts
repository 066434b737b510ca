import { migrateDatabase } from '@fach/server/database/migrate-database';
import { closeDependencies } from '@fach/server/dependencies';
import { createDevDependencies } from './create-dev-dependencies.ts';
import { createDemoData } from './demo/create-demo-data.ts';
import { createDatabaseIfMissing } from './local-databases.ts';

const dependencies = createDevDependencies();
await createDatabaseIfMissing(dependencies.config.DATABASE_URL);
await migrateDatabase(dependencies.config.DATABASE_URL);

const existingUser = await dependencies.database.selectFrom('users').select('id').limit(1).executeTakeFirst();
if (!existingUser) {
  console.log('Creating demo data');
  await createDemoData(dependencies);
}
await closeDependencies(dependencies);
