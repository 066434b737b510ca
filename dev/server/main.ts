import { createFakeMailer } from '@fach/fakes/server/fake-mailer';
import { createWorker } from '@fach/server/create-worker';
import { closeDependencies } from '@fach/server/dependencies';
import { waitForShutdownSignal } from '@fach/server/wait-for-shutdown-signal';
import { createDevDependencies } from './create-dev-dependencies.ts';
import { createDevServer } from './create-dev-server.ts';
import { DEMO_EMAILS } from './demo/demo-marketplace.ts';

const dependencies = {
  ...createDevDependencies(),
  mailer: createFakeMailer((email) => console.log(`Email to ${email.to}: ${email.subject}`)),
};
const { HOST, PORT, PUBLIC_URL } = dependencies.config;
const server = createDevServer(dependencies);
await server.listen({ host: HOST, port: PORT });
const worker = createWorker(dependencies);

console.log(`
API      ${PUBLIC_URL}
Preview  http://localhost:8082

Demo accounts; each sign-in code is printed here:
  Tradesperson    ${DEMO_EMAILS.tradesperson}
  Polish company  ${DEMO_EMAILS.polishCompany}
  German company  ${DEMO_EMAILS.germanCompany}
`);

await waitForShutdownSignal();
await Promise.all([server.close(), worker.stop()]);
await closeDependencies(dependencies);
