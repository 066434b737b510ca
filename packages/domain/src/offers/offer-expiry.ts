import { addDuration } from '../dates/durations.ts';
import type { OfferStatus } from './offer-schemas.ts';

/** An offer closes by itself this many days after it was published, reopened or extended. */
export const OFFER_LIFETIME_DAYS = 60;
export const EXPIRY_REMINDER_DAYS = 7;

export function getOfferExpiry(now: Date): Date {
  return addDuration(now, { days: OFFER_LIFETIME_DAYS });
}

export function isExpiringSoon({ status, expiresAt }: { status: OfferStatus; expiresAt?: string }, now: Date): boolean {
  const reminderLimit = addDuration(now, { days: EXPIRY_REMINDER_DAYS });
  return status === 'open' && expiresAt !== undefined && new Date(expiresAt) <= reminderLimit;
}
