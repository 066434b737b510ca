import { createUser, readSignInCode } from '@fach/server/test/factories/account-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/create-test-device.tsx';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, pressButton, pressControl } from '../../../test/user-actions.ts';

const server = setUpTestServer();
const EMAIL = 'marek@example.com';

afterEach(() => jest.restoreAllMocks());

async function submitEmail() {
  await pressButton('Sign in or register');
  await fillField('Email address', EMAIL);
  await pressButton('Send code');
}

async function enterNewestCode() {
  await screen.findByLabelText('Code');
  await fillField('Code', readSignInCode(server, EMAIL).replace(/^\d{3}/, '$& '));
}

it('starts in the device’s language', async () => {
  await renderApp(server, { device: createTestDevice(server, { languageTag: 'de-AT' }) });

  expect(await screen.findByRole('button', { name: 'Anmelden oder registrieren' })).toBeVisible();
});

it('keeps the chosen language after a restart', async () => {
  const { device, unmount } = await renderApp(server);
  await pressControl('radio', 'Polski');
  await unmount();

  await renderApp(server, { device });

  expect(await screen.findByRole('radio', { name: 'Polski' })).toBeChecked();
});

it('leads a returning company to its offers, from a pasted code with a space', async () => {
  await createUser(server, { email: EMAIL, role: 'company' });
  await renderApp(server);

  await submitEmail();
  await enterNewestCode();

  expect(await screen.findByText('No open offers')).toBeVisible();
});

it('stays signed in after a restart', async () => {
  const { device, unmount } = await renderApp(server);
  await submitEmail();
  await enterNewestCode();
  await screen.findByRole('radio', { name: 'Company' });
  await unmount();

  await renderApp(server, { device });

  expect(await screen.findByRole('radio', { name: 'Company' })).toBeVisible();
});

it('shows a retry message for a wrong code', async () => {
  await renderApp(server);
  await submitEmail();
  await screen.findByLabelText('Code');

  await fillField('Code', readSignInCode(server, EMAIL) === '000000' ? '111111' : '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

it('keeps the address when the mail server is unreachable', async () => {
  server.mailer.error = new Error('connection refused');
  await renderApp(server);

  await submitEmail();

  expect(await screen.findByText('Sign-in unavailable, try again')).toBeVisible();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

it('signs in with the newest code after a resend', async () => {
  await renderApp(server);
  await submitEmail();
  await screen.findByLabelText('Code');
  server.clock.advanceTime({ seconds: 30 });
  const getSystemTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getSystemTime() + 30_000);

  await pressButton('Send a new code');
  await screen.findByText(/Use the one in the newest email/);
  await enterNewestCode();

  expect(await screen.findByRole('radio', { name: 'Company' })).toBeVisible();
});

it('disables Continue until the disclaimer is accepted', async () => {
  await renderApp(server, { user: await createUser(server) });

  await pressControl('radio', 'Company');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('returns to sign-in when the session was revoked', async () => {
  const user = await createTradesperson(server);
  await user.client.delete('/auth/sessions/current');

  await renderApp(server, { user });

  expect(await screen.findByRole('button', { name: 'Sign in or register' })).toBeVisible();
  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

it('revokes the session on sign-out', async () => {
  const user = await createTradesperson(server);
  await renderApp(server, { user, path: '/settings' });

  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in or register' });

  expect((await user.client.get('/me')).status).toBe(401);
});

it('removes the token and the cached data on sign-out', async () => {
  await createOffer(server);
  const { device } = await renderApp(server, { user: await createTradesperson(server), path: '/settings' });
  await waitFor(async () =>
    expect(await device.storage.getAllKeys()).toContainEqual(expect.stringContaining('query-cache')),
  );

  await pressButton('Sign out');

  await waitFor(async () => expect(await device.storage.getAllKeys()).toEqual([]));
  expect(await device.secureStore.getAllKeys()).toEqual([]);
});
