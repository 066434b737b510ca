import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform, Share } from 'react-native';
import type { Dependencies } from '../ports/dependencies.ts';
import { createExpoDeviceFiles } from './expo-device-files.ts';
import { createExpoFilePicker } from './expo-file-picker.ts';
import { createExpoGeolocation } from './expo-geolocation.ts';
import { createExpoSecureStore } from './expo-secure-store.ts';
import { NativeDatePicker } from './native-date-picker.tsx';
import { createNativeDialogs } from './native-dialogs.ts';
import { NativeHtmlView } from './native-html-view.tsx';
import { createNetInfoNetwork } from './netinfo-network.ts';

/** The adapters that work both in a native build and in Expo Go. */
export function createDeviceDependencies(
  apiUrl: string,
): Omit<Dependencies, 'pushNotifications' | 'errorReporter' | 'compressPhoto'> {
  void SplashScreen.preventAutoHideAsync();
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    storeUrl: Platform.select({
      ios: Constants.expoConfig?.ios?.appStoreUrl,
      android: Constants.expoConfig?.android?.playStoreUrl,
    }),
    fetch,
    network: createNetInfoNetwork(),
    storage: AsyncStorage,
    secureStore: createExpoSecureStore(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    generateUuid: randomUUID,
    openUrl: (url) => Linking.openURL(url),
    shareText: (message) => Share.share({ message }),
    geolocation: createExpoGeolocation(),
    hideSplashScreen: SplashScreen.hide,
    dialogs: createNativeDialogs(),
    filePicker: createExpoFilePicker(),
    deviceFiles: createExpoDeviceFiles(),
    DatePicker: NativeDatePicker,
    HtmlView: NativeHtmlView,
  };
}
