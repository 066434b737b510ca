import type { PushListener, PushNotifications, PushPermission } from '@fach/mobile/src/ports/push-notifications.ts';

interface FakePushNotifications extends PushNotifications {
  permission: PushPermission;
  /** The user's answer to the system prompt. */
  promptResult: PushPermission;
  token: string;
  changeToken: (token: string) => void;
  receivePush: PushListener;
  /** Before the app has subscribed, this is the tap that launches it. */
  tapPush: PushListener;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakePushNotifications(): FakePushNotifications {
  const tokenListeners = new Set<() => void>();
  const pushListeners = new Set<PushListener>();
  const tapListeners = new Set<PushListener>();
  const pendingTaps: unknown[] = [];

  const fake: FakePushNotifications = {
    permission: 'requestable',
    promptResult: 'granted',
    token: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,

    getPermission: () => Promise.resolve(fake.permission),
    requestPermission() {
      if (fake.permission === 'requestable') fake.permission = fake.promptResult;
      return Promise.resolve(fake.permission);
    },
    openSystemSettings: () => Promise.resolve(),
    getToken: () => Promise.resolve({ token: fake.token, platform: 'android' }),
    subscribeToTokenChanges: (listener) => addListener(tokenListeners, listener),
    subscribeToForegroundPushes: (listener) => addListener(pushListeners, listener),
    subscribeToTaps(listener) {
      pendingTaps.splice(0).forEach((data) => listener(data));
      return addListener(tapListeners, listener);
    },
    dismissPushes: () => Promise.resolve(),

    changeToken(token) {
      fake.token = token;
      tokenListeners.forEach((listener) => listener());
    },
    receivePush: (data) => pushListeners.forEach((listener) => listener(data)),
    tapPush(data) {
      if (tapListeners.size === 0) pendingTaps.push(data);
      tapListeners.forEach((listener) => listener(data));
    },
  };
  return fake;
}
