import type { PushTokenInput } from '@fach/domain/notifications/notification-schemas';

/** `requestable` means that the app can still show the system prompt. Only the system settings change `denied`. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

/** Receives the `data` of a push. */
export type PushListener = (data: unknown) => void;

/** `channelName` is shown in Android's settings. Each `subscribe` function returns one that unsubscribes. */
export interface PushNotifications {
  getPermission: () => Promise<PushPermission>;
  requestPermission: (channelName: string) => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Needs a connection. */
  getToken: (channelName: string) => Promise<PushTokenInput>;
  subscribeToTokenChanges: (listener: () => void) => () => void;
  subscribeToForegroundPushes: (listener: PushListener) => () => void;
  /** Reports each tap once, starting with the one that launched the app. */
  subscribeToTaps: (listener: PushListener) => () => void;
  /** Removes the app's pushes from the system's notification list. */
  dismissPushes: () => Promise<void>;
}
