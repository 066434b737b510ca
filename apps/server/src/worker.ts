import { configSchema } from './config.ts';
import { createProductionDependencies } from './create-production-dependencies.ts';
import { createWorker } from './create-worker.ts';
import { closeDependencies } from './dependencies.ts';
import { readEnvironment } from './read-environment.ts';
import { registerCrashHandler } from './register-crash-handler.ts';
import { waitForShutdownSignal } from './wait-for-shutdown-signal.ts';

// A job may process many rows in one statement, and no user waits for it.
const DATABASE_TIMEOUT_SECONDS = 60;

const dependencies = await createProductionDependencies(readEnvironment(configSchema), DATABASE_TIMEOUT_SECONDS);
registerCrashHandler(dependencies);
const worker = createWorker(dependencies);

await waitForShutdownSignal();
dependencies.logger.info('shutting down; waiting for the jobs in progress');
await worker.stop();
await closeDependencies(dependencies);
// An unanswered request to another service would keep the process alive.
process.exit();
