import { DateTime } from 'luxon';
import { z } from 'zod';

/** Poland, Germany and Austria share this zone's offset. */
export const MARKET_TIME_ZONE = 'Europe/Warsaw';

const MILLISECONDS_PER_HOUR = 3_600_000;
const MILLISECONDS_PER_DAY = 86_400_000;
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';

/** A calendar date, `YYYY-MM-DD`. Such strings sort chronologically and never pass through a time zone. */
export const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE && date <= MAX_DATE);

export const timestampSchema = z.iso.datetime();

// The conversion is slow, and most requests need it. The zone's offsets are whole hours, so one hour has one date.
let lastConversion = { epochHour: NaN, date: '' };

/** Returns the calendar date of `now` in MARKET_TIME_ZONE. */
export function getToday(now: Date): string {
  const epochHour = Math.floor(now.getTime() / MILLISECONDS_PER_HOUR);
  if (epochHour !== lastConversion.epochHour) {
    const date = DateTime.fromJSDate(now, { zone: MARKET_TIME_ZONE }).toFormat('yyyy-MM-dd', { locale: 'en' });
    lastConversion = { epochHour, date };
  }
  return lastConversion.date;
}

/** Negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
