import { createApplication } from '@fach/server/test/factories/application-factories';
import { createDocument } from '@fach/server/test/factories/file-factories';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestDevice } from '../create-test-device.tsx';
import { renderApp } from '../render-app.tsx';
import { setUpTestServer } from '../set-up-test-server.ts';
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
  // The default filters are the profile's trades.
  ['tradesperson', '/jobs', '/profile'],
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
