import { migrateDatabase } from '@fach/server/database/migrate-database';
import { closeDependencies } from '@fach/server/dependencies';
import { createDevDependencies } from './create-dev-dependencies.ts';
import { createDemoData } from './demo/create-demo-data.ts';
import { createChromiumPrinter, PLACEHOLDER_PRINTER } from './demo/pdf-printers.ts';
import { createDatabaseIfMissing, hasUsers } from './local-databases.ts';

const dependencies = createDevDependencies();
await createDatabaseIfMissing(dependencies.config.DATABASE_URL);
await migrateDatabase(dependencies.config.DATABASE_URL);

if (!(await hasUsers(dependencies.database))) {
  console.log('Creating demo data');
  const printer = await createChromiumPrinter().catch((error: unknown) => {
    console.warn(`The demo CVs will be placeholders. ${String(error)}`);
    return PLACEHOLDER_PRINTER;
  });
  await createDemoData(dependencies, printer).finally(printer.close);
}
await closeDependencies(dependencies);
