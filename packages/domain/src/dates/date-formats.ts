import { DateTime } from 'luxon';
import { LANGUAGE_TAGS, type Locale } from '../locales/locales.ts';

/** Formats a calendar date: "8 January 2027". */
export function formatDate(date: string, locale: Locale): string {
  return DateTime.fromISO(date, { locale: LANGUAGE_TAGS[locale] }).toLocaleString(DateTime.DATE_FULL);
}

/** Formats a timestamp in the device's zone: "8 January, 18:20". */
export function formatTimestamp(timestamp: string, locale: Locale): string {
  const time = DateTime.fromISO(timestamp, { locale: LANGUAGE_TAGS[locale] });
  const year = time.hasSame(DateTime.now(), 'year') ? undefined : 'numeric';
  return `${time.toLocaleString({ day: 'numeric', month: 'long', year })}, ${time.toLocaleString(DateTime.TIME_SIMPLE)}`;
}
