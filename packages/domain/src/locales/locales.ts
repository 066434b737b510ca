import { z } from 'zod';

export const LOCALES = ['pl', 'de', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export type LocalizedText = Record<Locale, string>;

/** The regional conventions for dates, numbers and money. */
export const LANGUAGE_TAGS: LocalizedText = { pl: 'pl-PL', de: 'de-DE', en: 'en-GB' };

/** Returns the first supported locale of `languageTags` (BCP 47, in order of preference), or English. */
export function selectLocale(languageTags: readonly string[]): Locale {
  const languages = languageTags.map((languageTag) => languageTag.toLowerCase().split('-')[0]);
  return languages.find((language): language is Locale => localeSchema.safeParse(language).success) ?? 'en';
}
