import { createApplication, setApplicationStatus } from '@fach/server/test/factories/application-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/create-test-device.tsx';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { navigateBack, pressButton } from '../../../test/user-actions.ts';

const server = setUpTestServer();

function createDeviceWithPermission(permission) {
  const device = createTestDevice(server);
  device.pushNotifications.permission = permission;
  return device;
}

function moveAppToForeground() {
  return act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

function waitForRegistration(device, user) {
  return waitFor(async () => {
    const rows = await server.database.selectFrom('pushTokens').select(['token', 'userId']).execute();
    expect(rows).toContainEqual({ token: device.pushNotifications.token, userId: user.id });
  });
}

describe('pushes', () => {
  it('opens the application of a tapped push', async () => {
    const { application, tradesperson } = await createApplication(server, { status: 'shortlisted' });
    const { device } = await renderApp(server, { user: tradesperson });
    await screen.findByRole('heading', { name: 'Jobs' });

    await act(() => device.pushNotifications.tapPush({ type: 'application_status', applicationId: application.id }));

    expect(await screen.findByRole('listitem', { name: /Shortlisted/ })).toBeVisible();
  });

  it('opens the application above the home screen from a cold start', async () => {
    const { application, tradesperson } = await createApplication(server, { status: 'shortlisted' });
    const device = createTestDevice(server);
    device.pushNotifications.tapPush({ type: 'application_status', applicationId: application.id });

    await renderApp(server, { user: tradesperson, device });
    await screen.findByRole('listitem', { name: /Shortlisted/ });
    await navigateBack();

    expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeVisible();
  });

  it('opens the inbox for a push of an unknown type', async () => {
    const { device } = await renderApp(server, { user: await createTradesperson(server) });

    await act(() => device.pushNotifications.tapPush({ type: 'unknown_type' }));

    expect(await screen.findByText('No notifications yet')).toBeVisible();
  });

  it('refreshes the open screen when a push arrives in the foreground', async () => {
    const { application, company, tradesperson } = await createApplication(server);
    const { device } = await renderApp(server, { user: tradesperson, path: '/applications' });
    await screen.findByText('Submitted');
    await setApplicationStatus(company, application, 'accepted');

    await act(() =>
      device.pushNotifications.receivePush({ type: 'application_status', applicationId: application.id }),
    );

    expect(await screen.findByText('Accepted')).toBeVisible();
  });
});

describe('the push token', () => {
  it('moves to the account that signs in next', async () => {
    const device = createDeviceWithPermission('granted');
    const user = await createTradesperson(server);
    const nextUser = await createTradesperson(server);
    const { services } = await renderApp(server, { user, device });
    await waitForRegistration(device, user);

    await act(() => services.sessionStore.endSession());
    await act(() => services.sessionStore.startSession({ token: nextUser.token, user: nextUser }));

    await waitForRegistration(device, nextUser);
  });

  it('is registered again when the system changes it', async () => {
    const device = createDeviceWithPermission('granted');
    const user = await createTradesperson(server);
    await renderApp(server, { user, device });
    await waitForRegistration(device, user);

    await act(() => device.pushNotifications.changeToken('ExponentPushToken[changed]'));

    await waitForRegistration(device, user);
  });

  it('is registered after the user accepts the prompt', async () => {
    const user = await createTradesperson(server);
    const { device } = await renderApp(server, { user, path: '/settings' });

    await pressButton('Turn on notifications');

    await waitForRegistration(device, user);
  });

  it('is registered after the user allows notifications in the system settings', async () => {
    const device = createDeviceWithPermission('denied');
    const user = await createTradesperson(server);
    device.pushNotifications.openSystemSettings = async () => {
      device.pushNotifications.permission = 'granted';
    };
    await renderApp(server, { user, device, path: '/settings' });

    await pressButton('Open phone settings');
    await moveAppToForeground();

    await waitForRegistration(device, user);
  });
});

describe('the inbox', () => {
  it("opens a notification's screen", async () => {
    const { tradesperson } = await createApplication(server, { status: 'shortlisted' });
    await renderApp(server, { user: tradesperson });

    await pressButton('Notifications, unread: 1');
    await pressButton(/You are on the shortlist/);

    expect(await screen.findByRole('listitem', { name: /Shortlisted/ })).toBeVisible();
  });

  it('clears the badge when all are marked as read', async () => {
    const { company } = await createApplication(server, { status: 'withdrawn' });
    await renderApp(server, { user: company });
    await pressButton('Notifications, unread: 2');

    await pressButton('Mark all as read');
    await navigateBack();

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
  });
});

describe('the settings', () => {
  it('saves two switches that are turned off in quick succession', async () => {
    const user = await createTradesperson(server);
    await renderApp(server, { user, path: '/settings' });

    await fireEvent(await screen.findByRole('switch', { name: 'Messages' }), 'valueChange', false);
    await fireEvent(await screen.findByRole('switch', { name: 'Job alerts' }), 'valueChange', false);

    await waitFor(async () => {
      const response = await user.client.get('/me/notification-settings');
      expect(response.body.disabledTypes).toEqual(['message', 'job_alert']);
    });
  });

  it('moves a switch back when saving fails', async () => {
    const { device } = await renderApp(server, { user: await createTradesperson(server), path: '/settings' });
    device.interceptors.set('PATCH /me/notification-settings', () => Promise.reject(new Error('connection lost')));

    await fireEvent(await screen.findByRole('switch', { name: 'Messages' }), 'valueChange', false);
    await screen.findByRole('alert');

    await waitFor(() => expect(screen.getByRole('switch', { name: 'Messages' })).toHaveProp('on', true));
  });
});
