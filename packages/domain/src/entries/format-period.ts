import { DateTime } from 'luxon';
import type { Locale, LocalizedText } from '../locales/locales.ts';
import type { Period } from './entry-schemas.ts';

const ONGOING_LABELS: LocalizedText = { pl: 'obecnie', de: 'heute', en: 'present' };

function formatMonth(date: string): string {
  return DateTime.fromISO(date).toFormat('MM/yyyy', { locale: 'en' });
}

/** Formats a period as CVs do: "03/2019 – present". */
export function formatPeriod({ startDate, endDate }: Period, locale: Locale): string {
  return `${formatMonth(startDate)} – ${endDate === null ? ONGOING_LABELS[locale] : formatMonth(endDate)}`;
}
