// Hermes lacks Intl.Locale and Intl.PluralRules. Without them, i18next loses the Polish plural forms.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pl.js';
import type { Locale } from '@fach/domain/locales/locales';
import { createInstance, type i18n } from 'i18next';
import { de } from './locales/de/index.ts';
import { en } from './locales/en/index.ts';
import { pl } from './locales/pl/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function createI18n(locale: Locale): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: locale,
    resources: { pl: { translation: pl }, de: { translation: de }, en: { translation: en } },
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
