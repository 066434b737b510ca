import { type ComponentType, createContext, use } from 'react';
import type { DatePickerProps } from './date-picker.ts';
import type { DeviceFiles } from './device-files.ts';
import type { Dialogs } from './dialogs.ts';
import type { ErrorReporter } from './error-reporter.ts';
import type { FilePicker, PickedFile } from './file-picker.ts';
import type { Geolocation } from './geolocation.ts';
import type { HtmlViewProps } from './html-view.ts';
import type { KeyValueStore, SecureStore } from './key-value-store.ts';
import type { Network } from './network.ts';
import type { PushNotifications } from './push-notifications.ts';

/** What an entry point creates and passes to `registerApp`. */
export interface Dependencies {
  apiUrl: string;
  /** The installed app's version, `major.minor.patch`. */
  appVersion: string;
  /** The app's page in this platform's store. */
  storeUrl: string | undefined;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  network: Network;
  storage: KeyValueStore;
  secureStore: SecureStore;
  /** Returns the device's BCP 47 language tags in order of preference. */
  getLanguageTags: () => string[];
  generateUuid: () => string;
  openUrl: (url: string) => Promise<unknown>;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<unknown>;
  hideSplashScreen: () => void;
  pushNotifications: PushNotifications;
  geolocation: Geolocation;
  errorReporter: ErrorReporter;
  dialogs: Dialogs;
  filePicker: FilePicker;
  compressPhoto: (photo: PickedFile) => Promise<PickedFile>;
  deviceFiles: DeviceFiles;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies was called outside DependenciesContext');
  }
  return dependencies;
}
