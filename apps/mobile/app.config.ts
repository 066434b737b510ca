import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.fach.mobile';
const BRAND_COLOR = '#14365C';

// Only iOS lets an app word its permission prompts.
const PERMISSION_PROMPTS = {
  pl: {
    NSCameraUsageDescription: 'Aparat służy do fotografowania uprawnień i świadectw, które dodajesz do profilu.',
    NSPhotoLibraryUsageDescription: 'Fach otrzymuje tylko zdjęcie, które wybierzesz jako dokument lub logo firmy.',
    NSLocationWhenInUseUsageDescription:
      'Fach jednorazowo używa przybliżonej lokalizacji, aby znaleźć najbliższą miejscowość i pracę w okolicy.',
  },
  de: {
    NSCameraUsageDescription: 'Mit der Kamera fotografieren Sie Nachweise und Zeugnisse für Ihr Profil.',
    NSPhotoLibraryUsageDescription: 'Fach erhält nur das Foto, das Sie als Dokument oder Firmenlogo auswählen.',
    NSLocationWhenInUseUsageDescription:
      'Fach nutzt Ihren ungefähren Standort einmalig, um den nächsten Ort und Arbeit in der Nähe zu finden.',
  },
  en: {
    NSCameraUsageDescription: 'The camera lets you photograph licences and certificates for your profile.',
    NSPhotoLibraryUsageDescription: 'Fach receives only the photo that you choose as a document or a company logo.',
    NSLocationWhenInUseUsageDescription:
      'Fach uses your approximate location once, to find the nearest town and work near it.',
  },
};

// Libraries and Expo's project template declare these.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const environment: Record<string, string | undefined> = process.env;
// Expo sets NODE_ENV when it bundles a release, also outside EAS.
const isProductionBuild = environment.EAS_BUILD_PROFILE === 'production' || environment.NODE_ENV === 'production';

/** Returns the host whose `/jobs/…` links open the app. Both platforms verify such links over HTTPS only. */
function getLinkHost(apiUrl = ''): string | undefined {
  const url = URL.parse(apiUrl);
  if (url?.protocol === 'https:') {
    return url.hostname;
  }
  if (isProductionBuild) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a production build, received "${apiUrl}"`);
  }
  return undefined;
}

/** The plugin uploads source maps and debug symbols, and fails a build that has no Sentry project. */
function listSentryPlugins(): Plugins {
  const { SENTRY_ORG: organization, SENTRY_PROJECT: project, SENTRY_URL: url } = environment;
  return organization && project ? [['@sentry/react-native/expo', { organization, project, url }]] : [];
}

const linkHost = getLinkHost(environment.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: 'Fach',
  slug: 'fach',
  scheme: 'fach',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    pl: { ios: PERMISSION_PROMPTS.pl },
    de: { ios: PERMISSION_PROMPTS.de },
    en: { ios: PERMISSION_PROMPTS.en },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appStoreUrl: environment.APP_STORE_URL,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isProductionBuild },
    },
  },
  android: {
    package: APPLICATION_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: BRAND_COLOR },
    // The cache holds other people's profiles, which must not outlive sign-out in a cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/jobs/' }],
          },
        ]
      : undefined,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 200, backgroundColor: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_PROMPTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_PROMPTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_PROMPTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosReducedAccuracyByDefault: true,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        mode: isProductionBuild ? 'production' : 'development',
      },
    ],
    ...listSentryPlugins(),
  ],
  experiments: { reactCompiler: true },
  extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
};

export default config;
