import { readSignInCode } from '@fach/server/test/factories/account-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen } from '@testing-library/react-native';
import { waitForStoredCache } from '../offline-actions.ts';
import { renderApp } from '../render-app.tsx';
import { setUpTestServer } from '../set-up-test-server.ts';
import { fillField, navigateBack, pressButton, pressControl } from '../user-actions.ts';

const server = setUpTestServer();

it('check 1: a new tradesperson signs in and reaches the empty profile with its completion prompt', async () => {
  await renderApp(server);

  await pressButton('Sign in or register');
  await fillField('Email address', 'marek@example.com');
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await fillField('Code', readSignInCode(server, 'marek@example.com'));
  await pressControl('radio', 'Tradesperson');
  await pressControl('checkbox', 'I understand and accept this');
  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Complete your profile' })).toBeVisible();
});

it('check 11: an offline launch shows the cached list under the banner, with Save disabled', async () => {
  const offer = await createOffer(server);
  const user = await createTradesperson(server);
  const { device, unmount } = await renderApp(server, { user });
  await waitForStoredCache(device, user, offer.title);
  await unmount();
  device.network.setOnline(false);

  await renderApp(server, { device });

  expect(await screen.findByText(offer.title)).toBeVisible();
  expect(screen.getByText('You are offline')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save offer' })).toBeDisabled();
});

it('check 12: switching to German translates open screens and trade names', async () => {
  await createOffer(server);
  await renderApp(server, { user: await createTradesperson(server), path: '/settings' });

  await pressControl('radio', 'Deutsch');
  await navigateBack();

  expect(await screen.findByRole('button', { name: /Welder MIG\/MAG/ })).toHaveTextContent(/heute.*Schweißer/);
  expect(screen.getByText('Bewerbungen')).toBeVisible();
});
