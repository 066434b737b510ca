import { ANDROID_CHANNEL_ID } from '@fach/domain/notifications/notification-schemas';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushListener, PushNotifications, PushPermission } from '../ports/push-notifications.ts';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function toPushPermission({ granted, canAskAgain, ios }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

/** Android shows neither the permission prompt nor a push until the channel exists. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, { name, importance });
  }
}

export function createExpoPushNotifications(): PushNotifications {
  // Without this value, getExpoPushTokenAsync requests the native token, which calls the token listener in a loop.
  let devicePushToken: Notifications.DevicePushToken | undefined;
  // The tap that launches the app can arrive both as the last response and as an event.
  let lastTappedId: string | undefined;

  function reportTap({ notification }: Notifications.NotificationResponse, listener: PushListener): void {
    Notifications.clearLastNotificationResponse();
    if (notification.request.identifier !== lastTappedId) {
      lastTappedId = notification.request.identifier;
      listener(notification.request.content.data);
    }
  }

  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      await createChannel(channelName);
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },

    openSystemSettings: () => Linking.openSettings(),

    async getToken(channelName) {
      await createChannel(channelName);
      const { data: token } = await Notifications.getExpoPushTokenAsync({ devicePushToken });
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener((token) => {
        devicePushToken = token;
        listener();
      });
      return () => subscription.remove();
    },

    subscribeToForegroundPushes(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.content.data),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((tap) => reportTap(tap, listener));
      const launchTap = Notifications.getLastNotificationResponse();
      if (launchTap) reportTap(launchTap, listener);
      return () => subscription.remove();
    },

    dismissPushes: Notifications.dismissAllNotificationsAsync,
  };
}
