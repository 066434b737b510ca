import { createUser, readSignInCode } from '@fach/server/test/factories/account-factories';
import { createApplication } from '@fach/server/test/factories/application-factories';
import { createDocument } from '@fach/server/test/factories/file-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestDevice } from '../create-test-device.tsx';
import { fillProfileForm } from '../fill-profile-form.ts';
import { renderApp } from '../render-app.tsx';
import { setUpTestServer } from '../set-up-test-server.ts';
import { fillField, pressButton } from '../user-actions.ts';
import { flushQueryUpdates, waitForResponses } from '../wait-for-responses.ts';

const server = setUpTestServer();

/** `getPath` replaces the `:name` in a route with the id of that record. A visitor has no `user`. */
async function createRecords(role) {
  const records = await createApplication(server);
  records.document = await createDocument(records.tradesperson);
  return { user: records[role], getPath: (route) => route.replace(/:(\w+)/, (_match, name) => records[name].id) };
}

/** Holds every request of `device` back until the returned function is called. */
function delayRequests(device) {
  const { promise, resolve } = Promise.withResolvers();
  device.waitBeforeRequest = () => promise;
  return resolve;
}

/** Calls `openScreen`, and returns the requests that the app sent only after it had received a response. */
async function listDependentRequests(device, openScreen) {
  const releaseRequests = delayRequests(device);
  const { services } = await openScreen();
  await flushQueryUpdates();
  const initialRequests = [...device.requests];
  releaseRequests();
  await waitForResponses(services);
  return device.requests.filter((request) => !initialRequests.includes(request));
}

it.each([
  ['visitor', '/browse'],
  ['visitor', '/jobs/:offer'],
  ['tradesperson', '/jobs'],
  ['tradesperson', '/saved'],
  ['tradesperson', '/saved?section=alerts'],
  ['tradesperson', '/applications'],
  ['tradesperson', '/applications/:application'],
  ['tradesperson', '/applications/:application/messages'],
  ['tradesperson', '/offers/:offer'],
  ['tradesperson', '/offers/:offer/apply'],
  ['tradesperson', '/companies/:company'],
  ['tradesperson', '/profile'],
  ['tradesperson', '/profile/education/new'],
  ['tradesperson', '/profile/experience/new'],
  ['tradesperson', '/profile/languages'],
  ['tradesperson', '/profile/visibility'],
  ['tradesperson', '/qualifications/iso_9606_1_141'],
  ['tradesperson', '/documents/:document'],
  ['tradesperson', '/cv'],
  ['tradesperson', '/notifications'],
  ['tradesperson', '/settings'],
  ['tradesperson', '/blocks'],
  ['company', '/offers'],
  ['company', '/offers/:offer/manage'],
  ['company', '/offers/:offer/manage?filter=invited'],
  ['company', '/applications/:application'],
  ['company', '/applications/:application/note'],
  ['company', '/search'],
  ['company', '/saved-candidates'],
  ['company', '/candidates/:tradesperson'],
  ['company', '/company'],
  ['company', '/company/verification'],
])('needs one round trip when a %s launches %s with an empty cache', async (role, route) => {
  const { user, getPath } = await createRecords(role);
  const device = createTestDevice(server);

  const dependentRequests = await listDependentRequests(device, () =>
    renderApp(server, { device, user, launchPath: getPath(route) }),
  );

  expect(dependentRequests).toEqual([]);
});

it.each([
  ['tradesperson', '/profile/edit', '/profile'],
  ['company', '/company/edit', '/company'],
  ['company', '/offers/new', '/offers'],
  ['company', '/offers/:offer/edit', '/offers/:offer/manage'],
  ['company', '/offers/:offer/duplicate', '/offers/:offer/manage'],
])('needs one round trip when a %s opens %s from %s', async (role, route, previousRoute) => {
  const { user, getPath } = await createRecords(role);
  const app = await renderApp(server, { user, launchPath: getPath(previousRoute) });
  await waitForResponses(app.services);

  const dependentRequests = await listDependentRequests(app.device, async () => {
    await act(() => router.navigate(getPath(route)));
    return app;
  });

  expect(dependentRequests).toEqual([]);
});

describe('Jobs, while the profile request is pending', () => {
  function stallProfileRequest(device) {
    device.interceptors.set('GET /me/tradesperson-profile', () => new Promise(() => undefined));
  }

  function listOfferRequests(device) {
    return device.requests.filter((request) => request.startsWith('GET /offers'));
  }

  it('sends one filtered request for offers after sign-in', async () => {
    const { email } = await createTradesperson(server, { trades: ['welder'] });
    const { device } = await renderApp(server);
    stallProfileRequest(device);
    await pressButton('Sign in or register');
    await fillField('Email address', email);
    await pressButton('Send code');
    await screen.findByLabelText('Code');

    await fillField('Code', readSignInCode(server, email));

    await screen.findByRole('button', { name: 'Remove Welder' });
    expect(listOfferRequests(device)).toEqual(['GET /offers?trade=welder']);
  });

  it('sends one filtered request for offers after profile set-up and an app update', async () => {
    const user = await createUser(server, { role: 'tradesperson' });
    const { device, unmount } = await renderApp(server, { user, launchPath: '/profile' });
    await pressButton('Complete profile');
    await fillProfileForm();
    await pressButton('Save');
    await screen.findByText('Marek Sowa');
    await unmount();
    device.appVersion = '1.1.0';
    stallProfileRequest(device);

    await renderApp(server, { device });

    await screen.findByRole('button', { name: 'Remove Welder' });
    expect(listOfferRequests(device)).toEqual(['GET /offers?trade=welder']);
  });
});
