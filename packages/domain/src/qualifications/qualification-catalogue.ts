import type { Locale, LocalizedText } from '../locales/locales.ts';
import catalogue from './qualifications.json' with { type: 'json' };

interface QualificationCategory {
  code: string;
  labels: LocalizedText;
}

export interface QualificationDefinition {
  code: string;
  category: string;
  /** The issuing country, or `EU` for a cross-border qualification. */
  country: string;
  labels: LocalizedText;
  /** Common wordings that the labels lack. The picker's search matches them too. */
  keywords?: string[];
  summaries: LocalizedText;
  /** The trades for which it is suggested. Empty means every trade. */
  trades: string[];
  typicalValidityMonths: number | null;
  /** The codes of strictly narrower qualifications, transitively closed. */
  implies: string[];
  /** The codes of qualifications for similar work. Symmetric, and no statement of legal equivalence. */
  comparableTo: string[];
}

export const QUALIFICATION_CATEGORIES: QualificationCategory[] = catalogue.categories;
export const QUALIFICATION_DEFINITIONS: QualificationDefinition[] = catalogue.qualifications;

const DEFINITIONS_BY_CODE = new Map(QUALIFICATION_DEFINITIONS.map((definition) => [definition.code, definition]));
const ISSUING_LOCALES: Partial<Record<string, Locale>> = { PL: 'pl', DE: 'de', AT: 'de' };

/** Returns `undefined` for a code that a newer server knows and this build does not. */
export function findQualificationDefinition(code: string): QualificationDefinition | undefined {
  return DEFINITIONS_BY_CODE.get(code);
}

export function getQualificationLabel(code: string, locale: Locale): string {
  return findQualificationDefinition(code)?.labels[locale] ?? code;
}

/** Returns the name in the issuing country's language, unless it equals the label in `locale`. */
export function findOriginalQualificationName(code: string, locale: Locale): string | undefined {
  const issuingLocale = ISSUING_LOCALES[findQualificationDefinition(code)?.country ?? 'EU'] ?? locale;
  const originalName = getQualificationLabel(code, issuingLocale);
  return originalName === getQualificationLabel(code, locale) ? undefined : originalName;
}
