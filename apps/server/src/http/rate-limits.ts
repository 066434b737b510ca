import { addDuration } from '@fach/domain/dates/durations';
import { sql } from 'kysely';
import type { DurationLikeObject } from 'luxon';
import type { Database } from '../database/database.ts';
import { ApiError } from './api-error.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  /** Starts at the subject's first counted action. */
  window: DurationLikeObject;
}

export function createRateLimitError(limit: RateLimit, retryAt: Date, now: Date): ApiError {
  return new ApiError('rate_limited', `rate limit ${limit.name} of ${limit.maxCount} is reached`, {
    limit: limit.maxCount,
    retryAfterSeconds: Math.ceil((retryAt.getTime() - now.getTime()) / 1000),
  });
}

/**
 * Counts one action of `subject`, a user id or a client address, and throws `rate_limited` past `limit`.
 * Call it in the action's transaction, so that a failed action is not counted.
 */
export async function consumeRateLimit(
  transaction: Database,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<void> {
  const hasWindowEnded = sql`rate_limit_counters.window_ends_at <= ${now}`;
  const counter = await transaction
    .insertInto('rateLimitCounters')
    .values({ name: limit.name, subject, usedCount: 1, windowEndsAt: addDuration(now, limit.window) })
    .onConflict((conflict) =>
      conflict.columns(['subject', 'name']).doUpdateSet({
        usedCount: sql`case when ${hasWindowEnded} then 1 else rate_limit_counters.used_count + 1 end`,
        windowEndsAt: sql`case when ${hasWindowEnded} then excluded.window_ends_at else rate_limit_counters.window_ends_at end`,
      }),
    )
    .returning(['usedCount', 'windowEndsAt'])
    .executeTakeFirstOrThrow();

  if (counter.usedCount > limit.maxCount) {
    throw createRateLimitError(limit, new Date(counter.windowEndsAt), now);
  }
}
