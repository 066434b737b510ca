import { createUser } from '@fach/server/test/factories/account-factories';
import { setUpTestServer } from '@fach/server/test/set-up-test-server';
import { expect, it } from 'vitest';
import { createDemoData } from './demo/create-demo-data.ts';
import { DEMO_EMAILS } from './demo/demo-marketplace.ts';

const server = await setUpTestServer();

it('shows the demo tradesperson a requirement in every status', async () => {
  await createDemoData(server.dependencies);
  const { client } = await createUser(server, { email: DEMO_EMAILS.tradesperson });

  const response = await client.get('/offers?trade=welder');

  const requirements = response.body.items.flatMap((offer) => offer.requirementMatch?.requirements ?? []);
  expect(new Set(requirements.map((requirement) => requirement.status))).toEqual(
    new Set(['met', 'comparable', 'expired', 'missing']),
  );
});
