import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#14365C';

const config: ExpoConfig = {
  name: 'Fach',
  slug: 'fach',
  scheme: 'fach',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.fach.mobile' },
  android: {
    package: 'app.fach.mobile',
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['pl', 'de', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 200, backgroundColor: BRAND_COLOR }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
