import { addDuration } from '../dates/durations.ts';

/** An offer closes by itself this many days after it was published, reopened or extended. */
export const OFFER_LIFETIME_DAYS = 60;
export const EXPIRY_REMINDER_DAYS = 7;

export function getOfferExpiry(now: Date): Date {
  return addDuration(now, { days: OFFER_LIFETIME_DAYS });
}
