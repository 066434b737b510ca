import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { putLogo } from '@fach/server/test/factories/file-factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { pressButton } from '../../../test/user-actions.ts';

const server = setUpTestServer();

const LOGO_CONTENT = readFileSync(path.join(__dirname, '../../../assets/logo.png'));

it('uploads a logo from the photo library', async () => {
  const { device } = await renderApp(server, { user: await createCompany(server), path: '/company' });
  device.queuePickedFile({ name: null, mimeType: 'image/png', content: LOGO_CONTENT });

  await pressButton(/Add logo/);

  expect(await screen.findByText('Change logo')).toBeVisible();
});

it('removes the logo', async () => {
  const user = await createCompany(server);
  await putLogo(user, LOGO_CONTENT);
  await renderApp(server, { user, path: '/company' });

  await pressButton('Remove logo');

  expect(await screen.findByText('Add logo')).toBeVisible();
});
