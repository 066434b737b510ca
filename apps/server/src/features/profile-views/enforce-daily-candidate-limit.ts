import { getToday, MARKET_TIME_ZONE } from '@fach/domain/dates/dates';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { Database } from '../../database/database.ts';
import { createRateLimitError, type RateLimit } from '../../http/rate-limits.ts';
import { isVerifiedCompany } from '../candidates/can-view-candidate.ts';

const UNVERIFIED_LIMIT: RateLimit = { name: 'candidates_per_day', maxCount: 50, window: { days: 1 } };
const VERIFIED_LIMIT: RateLimit = { ...UNVERIFIED_LIMIT, maxCount: 500 };

/**
 * Throws `rate_limited` if `candidateId` is one more than the different candidates that `companyId` may open from
 * search in a calendar day. The caller must record the view in the same `transaction`.
 */
export async function enforceDailyCandidateLimit(
  transaction: Database,
  companyId: string,
  candidateId: string,
  now: Date,
): Promise<void> {
  // The lock keeps parallel requests within the limit.
  await acquireLock(transaction, `profile-views:${companyId}`);
  const usage = await transaction
    .selectFrom('profileViews')
    .select([
      sql<number>`count(distinct tradesperson_id)::integer`.as('candidateCount'),
      sql<boolean | null>`bool_or(tradesperson_id = ${candidateId})`.as('includesCandidate'),
      isVerifiedCompany(companyId).as('isVerified'),
    ])
    .where('companyId', '=', companyId)
    .where('viewDate', '=', getToday(now))
    .where('isFromSearch', '=', true)
    .executeTakeFirstOrThrow();

  const limit = usage.isVerified ? VERIFIED_LIMIT : UNVERIFIED_LIMIT;
  if (!usage.includesCandidate && usage.candidateCount >= limit.maxCount) {
    const nextDayStart = DateTime.fromJSDate(now, { zone: MARKET_TIME_ZONE }).startOf('day').plus(limit.window);
    throw createRateLimitError(limit, nextDayStart.toJSDate(), now);
  }
}
