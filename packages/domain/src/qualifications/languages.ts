import { z } from 'zod';
import type { Locale, LocalizedText } from '../locales/locales.ts';
import catalogue from './languages.json' with { type: 'json' };

interface Language {
  /** ISO 639-1. */
  code: string;
  labels: LocalizedText;
}

export const LANGUAGES: Language[] = catalogue;
export const MAX_LANGUAGE_COUNT = 10;

export const languageSchema = z.enum(LANGUAGES.map((language) => language.code));

/** In ascending order. */
export const languageLevelSchema = z.enum(['basic', 'conversational', 'fluent']);
export type LanguageLevel = z.infer<typeof languageLevelSchema>;

const LEVEL_LABELS: Record<LanguageLevel, LocalizedText> = {
  basic: { pl: 'Podstawowy', de: 'Grundkenntnisse', en: 'Basic' },
  conversational: { pl: 'Komunikatywny', de: 'Gute Kenntnisse', en: 'Conversational' },
  fluent: { pl: 'Biegły', de: 'Fließend', en: 'Fluent' },
};

const languageSkillSchema = z.object({ language: languageSchema, level: languageLevelSchema });
export type LanguageSkill = z.infer<typeof languageSkillSchema>;

/** A tradesperson's `languages`, or an offer's `requiredLanguages`. Each language occurs once. */
export const languageSkillsSchema = z
  .array(languageSkillSchema)
  .max(MAX_LANGUAGE_COUNT)
  .refine((skills) => new Set(skills.map((skill) => skill.language)).size === skills.length);

export function getLanguageLabel(code: string, locale: Locale): string {
  return LANGUAGES.find((language) => language.code === code)?.labels[locale] ?? code;
}

export function getLanguageLevelLabel(level: LanguageLevel, locale: Locale): string {
  return LEVEL_LABELS[level][locale];
}

/** "German (Basic)". */
export function formatLanguageSkill({ language, level }: LanguageSkill, locale: Locale): string {
  return `${getLanguageLabel(language, locale)} (${getLanguageLevelLabel(level, locale)})`;
}
