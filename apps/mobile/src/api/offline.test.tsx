import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen } from '@testing-library/react-native';
import { getCacheKey, setOnline, waitForStoredCache } from '../../test/offline-actions.ts';
import { renderApp } from '../../test/render-app.tsx';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { pressButton } from '../../test/user-actions.ts';

const server = setUpTestServer();
const OFFER_TITLE = /Welder MIG\/MAG/;
const UNCACHED_MESSAGE = 'It will appear as soon as you have a connection.';

afterEach(() => jest.restoreAllMocks());

/** Returns a device on which a tradesperson has opened the list and an offer, and has then closed the app. */
async function createDeviceWithCache() {
  const offer = await createOffer(server);
  const user = await createTradesperson(server);
  const { device, unmount } = await renderApp(server, { user });
  await pressButton(OFFER_TITLE);
  await waitForStoredCache(device, user, offer.description);
  await unmount();
  device.network.setOnline(false);
  return { device, user, offer };
}

it('shows an opened offer after an offline launch, with Apply disabled', async () => {
  const { device, offer } = await createDeviceWithCache();
  await renderApp(server, { device });

  await pressButton(OFFER_TITLE);

  expect(await screen.findByText(offer.description)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeVisible();
});

it('disables saving an open form when the connection is lost', async () => {
  const { device } = await renderApp(server, { user: await createTradesperson(server), path: '/profile/edit' });
  await screen.findByRole('button', { name: 'Save' });

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeVisible();
});

it('refreshes the list on reconnecting', async () => {
  const { device } = await createDeviceWithCache();
  await renderApp(server, { device });
  await createOffer(server, { title: 'Pipe welder TIG' });

  await setOnline(device, true);

  expect(await screen.findByText('Pipe welder TIG')).toBeVisible();
  expect(screen.queryByText('You are offline')).not.toBeOnTheScreen();
});

it('keeps the cached list and shows a toast on a 503', async () => {
  const { device } = await createDeviceWithCache();
  const problem = { status: 503, title: 'Service Unavailable', detail: '', code: 'database_unavailable' };
  device.fetch = async () => ({ status: 503, text: async () => JSON.stringify(problem) });
  await renderApp(server, { device });

  await setOnline(device, true);

  expect(await screen.findByText(/Fach is unavailable for a moment/)).toBeOnTheScreen();
  expect(screen.getByText(OFFER_TITLE)).toBeVisible();
});

it('keeps the cached list and shows a toast when a request times out', async () => {
  const { device } = await createDeviceWithCache();
  const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);
  jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => createTimeoutSignal(1));
  device.fetch = (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  await renderApp(server, { device });

  await setOnline(device, true);

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
  expect(screen.getByText(OFFER_TITLE)).toBeVisible();
});

it('does not show one account’s cache to another account', async () => {
  const { device } = await createDeviceWithCache();

  await renderApp(server, { device, user: await createTradesperson(server) });

  expect(await screen.findByText(UNCACHED_MESSAGE)).toBeVisible();
});

it('discards the cache of another app version', async () => {
  const { device } = await createDeviceWithCache();
  device.appVersion = '1.1.0';

  await renderApp(server, { device });

  expect(await screen.findByText(UNCACHED_MESSAGE)).toBeVisible();
});

it('launches signed in when the stored cache is unreadable', async () => {
  const { device, user } = await createDeviceWithCache();
  // The persistence library logs the parse error.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await device.storage.setItem(getCacheKey(user), '{"clientState":');

  await renderApp(server, { device });

  expect(await screen.findByText(UNCACHED_MESSAGE)).toBeVisible();
});
