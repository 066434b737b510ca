import { createFakeErrorReporter } from '@fach/fakes/phone/fake-error-reporter';
import { createFakePushNotifications } from '@fach/fakes/phone/fake-push-notifications';
import { createDeviceDependencies } from '@fach/mobile/src/adapters/create-device-dependencies.ts';
import { registerApp } from '@fach/mobile/src/register-app.tsx';
import Constants from 'expo-constants';

// The API runs on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerApp({
  ...createDeviceDependencies(`http://${host}:3000`),
  // Expo Go lacks the compressor's native module.
  compressPhoto: (photo) => Promise.resolve(photo),
  pushNotifications: createFakePushNotifications(),
  errorReporter: createFakeErrorReporter(),
});
