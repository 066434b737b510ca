import { applicationStatusSchema } from '@fach/domain/applications/application-status';
import { createUser } from '@fach/server/test/factories/account-factories';
import { setUpTestServer } from '@fach/server/test/set-up-test-server';
import { expect, it } from 'vitest';
import { createDemoData } from './demo/create-demo-data.ts';
import { DEMO_EMAILS } from './demo/demo-marketplace.ts';

const server = await setUpTestServer();

it('gives the demo tradesperson an application in every status', async () => {
  await createDemoData(server.dependencies);
  const { client } = await createUser(server, { email: DEMO_EMAILS.tradesperson });

  const response = await client.get('/applications');

  expect(new Set(response.body.items.map((application) => application.status))).toEqual(
    new Set(applicationStatusSchema.options),
  );
});
