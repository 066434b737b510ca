import { compressPhoto } from './src/adapters/compress-photo.ts';
import { createDeviceDependencies } from './src/adapters/create-device-dependencies.ts';
import { createExpoPushNotifications } from './src/adapters/expo-push-notifications.ts';
import { createSentryErrorReporter } from './src/adapters/sentry-error-reporter.ts';
import { registerApp } from './src/register-app.tsx';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}

registerApp({
  ...createDeviceDependencies(apiUrl),
  compressPhoto,
  pushNotifications: createExpoPushNotifications(),
  errorReporter: createSentryErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
});
