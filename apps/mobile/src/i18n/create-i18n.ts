// Hermes lacks Intl.PluralRules. Without it, i18next loses the Polish plural forms.
import 'intl-pluralrules';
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
