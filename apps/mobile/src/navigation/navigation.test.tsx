import { createCompany } from '@fach/server/test/factories/company-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../test/create-test-device.tsx';
import { renderApp } from '../../test/render-app.tsx';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { navigateBack, pressButton } from '../../test/user-actions.ts';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

describe('shared link', () => {
  it('opens the offer for a visitor on a cold start', async () => {
    const offer = await createOffer(server);

    await renderApp(server, { launchPath: `/jobs/${offer.id}` });

    expect(await screen.findByText(offer.description)).toBeVisible();
  });

  it('goes back from the offer to the user’s home screen', async () => {
    const offer = await createOffer(server);
    await renderApp(server, { user: await createTradesperson(server), launchPath: `/jobs/${offer.id}` });
    await screen.findByText(offer.description);

    await navigateBack();

    expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeVisible();
  });

  it('says that an unknown offer is unavailable', async () => {
    await renderApp(server, { path: '/jobs/00000000-0000-4000-8000-000000000000' });

    expect(await screen.findByText('This is no longer available.')).toBeVisible();
  });
});

describe('route guards', () => {
  it('leads a visitor from a private route to the welcome screen', async () => {
    await renderApp(server, { launchPath: '/settings' });

    expect(await screen.findByRole('button', { name: 'Sign in or register' })).toBeVisible();
  });

  it('leads a company from a tradesperson’s route to its offers', async () => {
    await renderApp(server, { user: await createCompany(server), launchPath: '/profile/edit' });

    expect(await screen.findByText('No open offers')).toBeVisible();
  });

  it('leaves a public screen when the session is revoked', async () => {
    await createOffer(server);
    const user = await createTradesperson(server);
    await renderApp(server, { user });
    await screen.findByText('Welder MIG/MAG');
    await user.client.delete('/auth/sessions/current');

    await pressButton(/Welder MIG\/MAG/);

    expect(await screen.findByRole('button', { name: 'Sign in or register' })).toBeVisible();
  });
});

describe('minimum app version', () => {
  it('leads an older app to the store', async () => {
    server.config.MIN_APP_VERSION = '1.1.0';
    const { device } = await renderApp(server, { path: '/browse' });

    await pressButton('Update now');

    expect(device.openUrl).toHaveBeenCalledWith(device.storeUrl);
  });
});

describe('error boundary', () => {
  /** Opens an offer whose first response lacks the fields that the screen reads. */
  async function openMalformedOffer(user) {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const offer = await createOffer(server);
    const device = createTestDevice(server, { languageTag: user.locale });
    device.interceptors.set(`GET /offers/${offer.id}`, async () => ({ status: 200, text: async () => '{}' }));
    await renderApp(server, { user, device, path: `/offers/${offer.id}` });
    return { offer, device };
  }

  it('shows a translated message and reports the error with the user id', async () => {
    const user = await createTradesperson(server, { locale: 'de' });

    const { device } = await openMalformedOffer(user);

    expect(await screen.findByText('Diese Seite lässt sich nicht anzeigen')).toBeVisible();
    expect(device.errorReporter.reports).toEqual([{ error: expect.any(Error), userId: user.id }]);
  });

  it('loads the screen again on Retry', async () => {
    const { offer } = await openMalformedOffer(await createTradesperson(server));

    await pressButton('Retry');

    expect(await screen.findByText(offer.description)).toBeVisible();
  });
});
