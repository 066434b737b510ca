import { createApplication } from '@fach/server/test/factories/application-factories';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { readZipEntries } from '@fach/server/test/read-zip-entries';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setOnline, waitForStoredCache } from '../../../test/offline-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { pressButton, pressControl } from '../../../test/user-actions.ts';

const server = setUpTestServer();

async function openSettings(createAccount = createTradesperson) {
  const user = await createAccount(server);
  const { device } = await renderApp(server, { user, path: '/settings' });
  return { user, device };
}

function findConsentSwitch() {
  return screen.findByRole('switch', { name: 'Share usage statistics' });
}

function waitForStoredUser(user, expectedFields) {
  return waitFor(async () => expect((await user.client.get('/me')).body).toMatchObject(expectedFields));
}

it('stores the language for later pushes and emails', async () => {
  const { user } = await openSettings();

  await pressControl('radio', 'Polski');

  await waitForStoredUser(user, { locale: 'pl' });
});

it('stores a language that was chosen offline once the connection returns', async () => {
  const { user, device } = await openSettings();
  await setOnline(device, false);
  await pressControl('radio', 'Polski');

  await setOnline(device, true);

  await waitForStoredUser(user, { locale: 'pl' });
});

it('opens the terms in the app’s language', async () => {
  const { device } = await openSettings();
  await pressControl('radio', 'Deutsch');

  await pressButton('Nutzungsbedingungen');

  expect(device.openUrl).toHaveBeenCalledWith(`${server.url}/legal/terms?locale=de`);
});

it('stores the consent to usage statistics', async () => {
  const { user } = await openSettings();

  await fireEvent(await findConsentSwitch(), 'valueChange', true);

  await waitForStoredUser(user, { analyticsConsent: true });
});

it('turns the consent switch back when the request fails', async () => {
  const { device } = await openSettings();
  device.interceptors.set('PATCH /me', () => Promise.reject(new Error('connection reset')));

  await fireEvent(await findConsentSwitch(), 'valueChange', true);

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
  await waitFor(async () => expect(await findConsentSwitch()).not.toBeChecked());
});

it('shares the export as a ZIP archive', async () => {
  const { user, device } = await openSettings();

  await pressButton(/Download my data/);

  await waitFor(() => expect(device.deviceFiles.shareFile).toHaveBeenCalled());
  const [fileUri] = device.deviceFiles.shareFile.mock.lastCall;
  expect(String(readZipEntries(device.readFile(fileUri))['data.json'])).toContain(user.email);
});

it.each([
  [429, { code: 'rate_limited', limit: 3, retryAfterSeconds: 7200 }, /limit of 3 .* 2 h/],
  [503, { code: 'storage_unavailable' }, /Files are unavailable/],
])('names the cause when the export fails with %i', async (status, problemFields, expectedMessage) => {
  const { device } = await openSettings();
  const problem = { status, title: '', detail: '', ...problemFields };
  device.interceptors.set('GET /me/export', async () => ({
    ok: false,
    status,
    text: async () => JSON.stringify(problem),
  }));

  await pressButton(/Download my data/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('account deletion', () => {
  it('deletes the account and everything that it stored on the phone', async () => {
    const { user, device } = await openSettings();
    await waitForStoredCache(device, user, user.email);

    await pressButton('Delete account');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect((await user.client.get('/me')).status).toBe(401);
    expect([...(await device.storage.getAllKeys()), ...(await device.secureStore.getAllKeys())]).toEqual([]);
    expect(device.deviceFiles.deleteCachedFiles).toHaveBeenCalled();
  });

  it('names the effects for a company, and sends nothing when the user cancels', async () => {
    const { device } = await openSettings(createCompany);
    device.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete account');

    expect(device.dialogs.requestConfirmation.mock.lastCall[0].message).toContain('your offers closed');
    expect(device.requests).not.toContain('DELETE /me');
  });

  it('shows success when the response is lost', async () => {
    const { device } = await openSettings();
    device.dropNextResponse('DELETE /me');

    await pressButton('Delete account');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  it('shows the error when the request is lost', async () => {
    const { device } = await openSettings();
    device.interceptors.set('DELETE /me', () => Promise.reject(new Error('connection reset')));

    await pressButton('Delete account');

    expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
  });

  it.each([
    ['company', 'tradesperson'],
    ['tradesperson', 'company'],
  ])('shows a %s the application of a deleted %s as "Deleted account"', async (role, deletedRole) => {
    const { application, ...users } = await createApplication(server);
    await users[deletedRole].client.delete('/me');

    await renderApp(server, { user: users[role], path: `/applications/${application.id}` });

    expect(await screen.findByText(/Deleted account/)).toBeVisible();
  });
});
