import { createCompany } from '@fach/server/test/factories/company-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app.tsx';
import { setUpTestServer } from '../set-up-test-server.ts';
import { fillField, pickOption, pressButton, pressControl } from '../user-actions.ts';

const server = setUpTestServer();

it('check 3: a new offer appears under Open', async () => {
  await renderApp(server, { user: await createCompany(server, { city: 'Sopot' }) });

  await pressButton('New offer');
  await fillField('Title', 'Welder MIG/MAG');
  await pickOption('Trade', 'Welder');
  await fillField('City', 'Gdańsk');
  await fillField('Description', 'Hull sections, two shifts.');
  await pressButton('Publish offer');

  expect(await screen.findByRole('button', { name: /Welder MIG\/MAG/ })).toHaveTextContent(/Gdańsk/);
  expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
});

it('check 7: a closed offer disappears from Jobs', async () => {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company });
  const companyApp = await renderApp(server, { user: company, path: `/offers/${offer.id}/manage` });

  await pressButton('Close offer');
  await screen.findByRole('button', { name: 'Reopen offer' });
  await companyApp.unmount();
  await renderApp(server, { user: await createTradesperson(server) });

  expect(await screen.findByText('No offers match these filters')).toBeVisible();
});

it('check 7: reopening restores the offer to Jobs', async () => {
  const company = await createCompany(server);
  await createOffer(server, { company, status: 'closed' });
  const companyApp = await renderApp(server, { user: company });

  await pressControl('radio', 'Closed');
  await pressButton(/Welder MIG\/MAG/);
  await pressButton('Reopen offer');
  await screen.findByRole('button', { name: 'Close offer' });
  await companyApp.unmount();
  await renderApp(server, { user: await createTradesperson(server) });

  expect(await screen.findByText('Welder MIG/MAG')).toBeVisible();
});
