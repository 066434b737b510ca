import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LOCALES } from '@fach/domain/locales/locales';
import { dependencies } from './package.json';

const PRODUCTION_ENVIRONMENT = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'https://api.fach.example' };
const IOS_PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function runExpoCli(cliArguments, environment) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: __dirname,
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function introspectConfig(environment) {
  return JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json'], environment));
}

/** Gradle merges the libraries' manifests into the app's, which introspection does not show. */
function listLibraryPermissions(packageName) {
  const patterns = require.resolve
    .paths(packageName)
    .map((directory) => path.join(directory, packageName, 'android/src/main/AndroidManifest*.xml'));
  return globSync(patterns).flatMap((manifestPath) => {
    const matches = readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g);
    return [...matches].map((match) => match[1]);
  });
}

function listAndroidPermissions({ _internal: { modResults, autolinkedModules } }) {
  const packageNames = [...Object.keys(dependencies), ...autolinkedModules];
  const permissions = new Set(packageNames.flatMap(listLibraryPermissions));
  for (const { $: attributes } of modResults.android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

describe('production build', () => {
  let config;

  beforeAll(() => {
    config = introspectConfig(PRODUCTION_ENVIRONMENT);
  });

  it('has only the Android permissions that docs/release.md explains', () => {
    expect(listAndroidPermissions(config)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has only the iOS prompts for the camera, photos and location', () => {
    // A build phase of expo-dev-client removes its local network prompt from a release.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = config._internal.modResults.ios.infoPlist;

    const promptKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));

    expect(promptKeys.sort()).toEqual(IOS_PROMPT_KEYS);
  });

  it('has no iOS background mode', () => {
    expect(config._internal.modResults.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it.each(IOS_PROMPT_KEYS)('words %s in each language', (key) => {
    const prompts = LOCALES.map((locale) => config.locales[locale].ios[key]).filter(Boolean);

    expect(new Set(prompts).size).toBe(LOCALES.length);
  });

  it('claims the offer links of the API’s host', () => {
    expect(config.ios.associatedDomains).toEqual(['applinks:api.fach.example']);
    expect(config.android.intentFilters).toMatchObject([
      { autoVerify: true, data: [{ scheme: 'https', host: 'api.fach.example', pathPrefix: '/jobs/' }] },
    ]);
  });

  it('fails with an HTTP API address', () => {
    const environment = { ...PRODUCTION_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'http://api.fach.example' };

    expect(() => introspectConfig(environment)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });

  it('fails without an API address when it is bundled outside EAS', () => {
    expect(() => runExpoCli(['export'], {})).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });
});

it('allows an HTTP API address in a development build', () => {
  const environment = { EAS_BUILD_PROFILE: 'development', EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000' };

  expect(introspectConfig(environment).ios.associatedDomains).toBeUndefined();
});
