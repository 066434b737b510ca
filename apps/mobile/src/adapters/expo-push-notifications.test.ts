import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoPushNotifications } from './expo-push-notifications.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const DATA = { type: 'qualification_expiring', code: 'vt2' };
const TAP = { notification: { request: { identifier: 'push-1', content: { data: DATA } } } };

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[a]' });
});

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['granted', { granted: false, canAskAgain: true, ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL } }],
  ['requestable', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('returns the permission %s for %j', async (expectedPermission, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createExpoPushNotifications().getPermission()).toBe(expectedPermission);
});

it('creates the channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await createExpoPushNotifications().requestPermission('Notifications');

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('returns the Expo token with the platform', async () => {
  const token = await createExpoPushNotifications().getToken('Notifications');

  expect(token).toEqual({ token: 'ExponentPushToken[a]', platform: Platform.OS });
});

it('exchanges a changed native token without requesting it again', async () => {
  const pushNotifications = createExpoPushNotifications();
  const devicePushToken = { type: Platform.OS, data: 'native-token' };
  pushNotifications.subscribeToTokenChanges(jest.fn());
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
  emitToken(devicePushToken);

  await pushNotifications.getToken('Notifications');

  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ devicePushToken });
});

it('reports the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(TAP);

  createExpoPushNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('ignores an event that repeats the launching tap', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(TAP);
  createExpoPushNotifications().subscribeToTaps(listener);
  const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitTap(TAP);

  expect(listener).toHaveBeenCalledTimes(1);
});
