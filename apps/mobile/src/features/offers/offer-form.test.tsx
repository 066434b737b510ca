import { createUser } from '@fach/server/test/factories/account-factories';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, navigateBack, pickOption, pressButton } from '../../../test/user-actions.ts';

const server = setUpTestServer();

async function fillNewOffer() {
  const company = await createCompany(server);
  const app = await renderApp(server, { user: company, path: '/offers/new' });
  await fillField('Title', 'Welder MIG/MAG');
  await pickOption('Trade', 'Welder');
  await fillField('Description', 'Hull sections, two shifts.');
  return { ...app, company };
}

it('leads a company without a profile through its set-up to the offer form', async () => {
  await renderApp(server, { user: await createUser(server, { role: 'company' }), path: '/offers/new' });

  await pressButton('Set up company profile');
  await fillField('Company name', 'Odra Stal');
  await pickOption('Region', 'Pomerania');
  await fillField('City', 'Gdańsk');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Publish offer' })).toBeVisible();
});

it('names the limit under a title that is too short', async () => {
  await fillNewOffer();
  await fillField('Title', 'TIG');

  await pressButton('Publish offer');

  expect(await screen.findByText('Enter at least 5 characters.')).toBeVisible();
});

it('sends one request for a double tap', async () => {
  const { device } = await fillNewOffer();
  const publishButton = screen.getByRole('button', { name: 'Publish offer' });

  await fireEvent.press(publishButton);
  await fireEvent.press(publishButton);
  await screen.findByText('Your offer is published.');

  expect(device.requests.filter((request) => request === 'POST /offers')).toHaveLength(1);
});

it('publishes one offer, with the latest edits, after a lost response', async () => {
  const { device, company } = await fillNewOffer();
  device.dropNextResponse('POST /offers');
  await pressButton('Publish offer');
  await screen.findByText(/No connection to the server/);
  await fillField('Title', 'Welder TIG');

  await pressButton('Publish offer');
  await screen.findByText('Your offer is published.');

  expect((await company.client.get('/me/offers')).body.items).toMatchObject([{ title: 'Welder TIG' }]);
});

it('keeps the input through a restart', async () => {
  const { device, unmount } = await fillNewOffer();
  await unmount();

  await renderApp(server, { device, path: '/offers/new' });

  expect(await screen.findByDisplayValue('Welder MIG/MAG')).toBeVisible();
});

it('starts empty after an offer was published', async () => {
  await fillNewOffer();
  await pressButton('Publish offer');

  await pressButton('New offer');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

it('stays open when the user declines to discard the input', async () => {
  const { device } = await fillNewOffer();
  device.dialogs.requestConfirmation.mockResolvedValue(false);

  await navigateBack();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Welder MIG/MAG');
});

it('starts empty after the input was discarded', async () => {
  await fillNewOffer();

  await navigateBack();
  await pressButton('New offer');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

it('shows an edit in the list after going back', async () => {
  const company = await createCompany(server);
  await createOffer(server, { company });
  await renderApp(server, { user: company });
  await pressButton(/Welder MIG\/MAG/);
  await pressButton('Edit');

  await fillField('Title', 'Welder TIG');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  await navigateBack();

  expect(await screen.findByRole('button', { name: /Welder TIG/ })).toBeVisible();
});
