import { DateTime } from 'luxon';
import { getDocumentKindLabel } from '../../documents/get-document-kind-label.ts';
import { formatPeriod } from '../../entries/format-period.ts';
import { LANGUAGE_TAGS, type Locale } from '../../locales/locales.ts';
import { getLanguageLabel, getLanguageLevelLabel } from '../../qualifications/languages.ts';
import { findOriginalQualificationName, getQualificationLabel } from '../../qualifications/qualification-catalogue.ts';
import { getTradeLabel } from '../../trades/trades.ts';
import type { CvContent } from '../cv-schemas.ts';
import { CV_TEXTS } from './cv-texts.ts';

export interface CvEntry {
  /** The left column: a period, an expiry date or a language. Without it, the entry has the full width. */
  label?: string;
  title?: string;
  /** One line under the title. Empty values are left out. */
  details?: (string | null | undefined)[];
  text?: string;
}

export interface CvSection {
  heading: string;
  entries: CvEntry[];
}

function formatExpiry(validUntil: string | null, locale: Locale): string {
  if (!validUntil) return '';
  const date = DateTime.fromISO(validUntil, { locale: LANGUAGE_TAGS[locale] });
  return `${CV_TEXTS[locale].validUntil} ${date.toLocaleString({ day: '2-digit', month: '2-digit', year: 'numeric' })}`;
}

function toExperienceEntry(entry: CvContent['experienceEntries'][number], locale: Locale): CvEntry {
  const tradeLabel = entry.trade && getTradeLabel(entry.trade, locale);
  return {
    label: formatPeriod(entry, locale),
    title: entry.role,
    details: [entry.employer, tradeLabel === entry.role ? null : tradeLabel],
    text: entry.description,
  };
}

/** Returns the sections that have entries, in the order of the page. */
export function buildCvSections(content: CvContent, locale: Locale): CvSection[] {
  const texts = CV_TEXTS[locale];
  const sections: CvSection[] = [
    {
      heading: texts.qualifications,
      entries: content.qualifications.map(({ code, validUntil, scopeText }) => ({
        label: formatExpiry(validUntil, locale),
        title: getQualificationLabel(code, locale),
        details: [findOriginalQualificationName(code, locale), scopeText],
      })),
    },
    { heading: texts.experience, entries: content.experienceEntries.map((entry) => toExperienceEntry(entry, locale)) },
    {
      heading: texts.education,
      entries: content.educationEntries.map((entry) => ({
        label: formatPeriod(entry, locale),
        title: entry.qualification,
        details: [entry.school],
      })),
    },
    { heading: texts.skills, entries: content.skills.length > 0 ? [{ text: content.skills.join(' · ') }] : [] },
    {
      heading: texts.languages,
      entries: content.languages.map(({ language, level }) => ({
        label: getLanguageLabel(language, locale),
        text: getLanguageLevelLabel(level, locale),
      })),
    },
    {
      heading: texts.documents,
      entries: content.documents.map(({ kind, title }) => ({ label: getDocumentKindLabel(kind, locale), text: title })),
    },
  ];
  return sections.filter((section) => section.entries.length > 0);
}
