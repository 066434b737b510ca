import { type Locale, localeSchema, selectLocale } from '@fach/domain/locales/locales';
import type { Dependencies } from '../ports/dependencies.ts';
import type { KeyValueStore } from '../ports/key-value-store.ts';

const LOCALE_KEY = 'locale';

/** Returns the locale that the user chose, or else the device's. */
export async function loadLocale({ storage, getLanguageTags }: Dependencies): Promise<Locale> {
  return localeSchema.catch(selectLocale(getLanguageTags())).parse(await storage.getItem(LOCALE_KEY));
}

export function saveLocale(storage: KeyValueStore, locale: Locale): Promise<void> {
  return storage.setItem(LOCALE_KEY, locale);
}
