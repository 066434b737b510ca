import '@expo/metro-runtime';
import { createFakeErrorReporter } from '@fach/fakes/phone/fake-error-reporter';
import { createFakeGeolocation } from '@fach/fakes/phone/fake-geolocation';
import { createFakePushNotifications } from '@fach/fakes/phone/fake-push-notifications';
import { createNetInfoNetwork } from '@fach/mobile/src/adapters/netinfo-network.ts';
import { registerApp } from '@fach/mobile/src/register-app.tsx';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BrowserDatePicker } from './browser-date-picker.tsx';
import { createBrowserDeviceFiles, createBrowserFilePicker } from './browser-files.ts';
import { BrowserHtmlView } from './browser-html-view.tsx';

registerApp({
  // `npm run screenshots` stores the address of its own server.
  apiUrl: localStorage.getItem('api-url') ?? `http://${location.hostname}:3000`,
  appVersion: '1.0.0',
  storeUrl: undefined,
  fetch: (url, options) => fetch(url, options),
  network: createNetInfoNetwork(),
  storage: AsyncStorage,
  secureStore: AsyncStorage,
  getLanguageTags: () => [...navigator.languages],
  generateUuid: () => crypto.randomUUID(),
  openUrl: (url) => Promise.resolve(window.open(url)),
  shareText: (text) => navigator.clipboard.writeText(text),
  hideSplashScreen: () => undefined,
  dialogs: { requestConfirmation: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)) },
  pushNotifications: createFakePushNotifications(),
  geolocation: createFakeGeolocation(),
  errorReporter: createFakeErrorReporter(),
  filePicker: createBrowserFilePicker(),
  compressPhoto: (photo) => Promise.resolve(photo),
  deviceFiles: createBrowserDeviceFiles(),
  DatePicker: BrowserDatePicker,
  HtmlView: BrowserHtmlView,
});
