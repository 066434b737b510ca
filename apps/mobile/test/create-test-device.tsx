import { randomUUID } from 'node:crypto';
import { createFakeErrorReporter } from '@fach/fakes/phone/fake-error-reporter';
import { createFakeGeolocation } from '@fach/fakes/phone/fake-geolocation';
import { createFakeNetwork } from '@fach/fakes/phone/fake-network';
import { createFakePushNotifications } from '@fach/fakes/phone/fake-push-notifications';
import { createMemoryStore } from '@fach/fakes/phone/memory-store';
import { Text, TextInput } from 'react-native';
import { createTestFiles } from './create-test-files.ts';

function TestDatePicker({ onChange, onClose }) {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={(date) => {
        onChange(date);
        onClose();
      }}
    />
  );
}

function TestHtmlView({ html, label }) {
  return <Text aria-label={label}>{html}</Text>;
}

/** The app's dependencies for one simulated phone. Rendering the app twice with one device simulates a restart. */
export function createTestDevice(server, { languageTag = 'en-GB' } = {}) {
  const device = {
    apiUrl: server.url,
    appVersion: '1.0.0',
    storeUrl: 'https://store.example/fach',
    network: createFakeNetwork(),
    storage: createMemoryStore(),
    secureStore: createMemoryStore(),
    getLanguageTags: () => [languageTag],
    generateUuid: randomUUID,
    openUrl: jest.fn(() => Promise.resolve()),
    shareText: jest.fn(() => Promise.resolve()),
    hideSplashScreen: jest.fn(),
    /** Confirms by default. */
    dialogs: { requestConfirmation: jest.fn(() => Promise.resolve(true)) },
    pushNotifications: createFakePushNotifications(),
    geolocation: createFakeGeolocation(),
    errorReporter: createFakeErrorReporter(),
    ...createTestFiles((url, options) => device.fetch(url, options)),
    DatePicker: TestDatePicker,
    HtmlView: TestHtmlView,

    /** Every request so far, as `GET /offers?trade=welder`. */
    requests: [],
    /** Maps a request to a function that replaces it once. The function receives one that sends the real request. */
    interceptors: new Map(),
    /** Each request is recorded at once, and sent when this resolves. */
    waitBeforeRequest: () => Promise.resolve(),

    fetch(url, options) {
      if (!device.network.isOnline) {
        return Promise.reject(new Error('the device is offline'));
      }
      const request = `${options.method} ${url.slice(server.url.length)}`;
      const sendRequest = () => device.waitBeforeRequest().then(() => nodeRuntime.fetch(url, options));
      const interceptor = device.interceptors.get(request);
      device.requests.push(request);
      device.interceptors.delete(request);
      return interceptor ? interceptor(sendRequest) : sendRequest();
    },

    /** The server processes the next such request, and the app receives no response. */
    dropNextResponse(request) {
      device.interceptors.set(request, async (sendRequest) => {
        await sendRequest();
        throw new Error('the response was lost');
      });
    },
  };
  return device;
}
