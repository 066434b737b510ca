import { configSchema } from './config.ts';
import { createProductionDependencies } from './create-production-dependencies.ts';
import { createServer } from './create-server.ts';
import { closeDependencies } from './dependencies.ts';
import { registerDraining } from './http/register-draining.ts';
import { readEnvironment } from './read-environment.ts';
import { registerCrashHandler } from './register-crash-handler.ts';
import { waitForShutdownSignal } from './wait-for-shutdown-signal.ts';

const config = readEnvironment(configSchema);
const dependencies = await createProductionDependencies(config);
registerCrashHandler(dependencies);
const server = createServer(dependencies);
const drainServer = registerDraining(server, config.SHUTDOWN_DELAY_SECONDS);
await server.listen({ host: config.HOST, port: config.PORT });

await waitForShutdownSignal();
await drainServer();
await closeDependencies(dependencies);
// An unanswered request to another service would keep the process alive.
process.exit();
