import { addDuration, subtractDuration } from '@fach/domain/dates/durations';
import { RESEND_INTERVAL_SECONDS } from '@fach/domain/sign-in/sign-in-schemas';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { Database } from '../../database/database.ts';
import { createRateLimitError, type RateLimit } from '../../http/rate-limits.ts';

const CLIENT_LIMIT: RateLimit = { name: 'sign_in_codes_per_hour', maxCount: 100, window: { hours: 1 } };
const RESEND_LIMIT: RateLimit = { name: 'sign_in_resend', maxCount: 1, window: { seconds: RESEND_INTERVAL_SECONDS } };

/** `challenges` is sorted newest first. */
function enforceLimit(limit: RateLimit, challenges: { createdAt: string }[], now: Date): void {
  const oldestCountedChallenge = challenges[limit.maxCount - 1];
  const retryAt = oldestCountedChallenge && addDuration(new Date(oldestCountedChallenge.createdAt), limit.window);
  if (retryAt && retryAt > now) {
    throw createRateLimitError(limit, retryAt, now);
  }
}

/** Counts challenge rows, so one that is deleted after a failed email does not count. */
export async function enforceChallengeLimits(
  transaction: Database,
  { email, clientAddress }: { email: string; clientAddress: string },
  now: Date,
): Promise<void> {
  await acquireLock(transaction, `sign-in-client:${clientAddress}`);
  const clientChallenges = await transaction
    .selectFrom('signInChallenges')
    .select(['email', 'createdAt', 'usedAt'])
    .where('clientAddress', '=', clientAddress)
    .where('createdAt', '>', subtractDuration(now, CLIENT_LIMIT.window).toISOString())
    .orderBy('createdAt', 'desc')
    .execute();
  const unusedChallenges = clientChallenges.filter((challenge) => challenge.email === email && !challenge.usedAt);

  enforceLimit(CLIENT_LIMIT, clientChallenges, now);
  enforceLimit(RESEND_LIMIT, unusedChallenges, now);
}
