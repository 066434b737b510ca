import { RESPONSE_DEADLINE_DAYS, type ResponseStatistics } from '@fach/domain/applications/response-statistics';
import { subtractDuration } from '@fach/domain/dates/durations';
import { sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';

const STATISTICS_PERIOD = { days: 90 };
const MIN_APPLICATION_COUNT = 5;

/** Returns `null` until MIN_APPLICATION_COUNT applications of STATISTICS_PERIOD are answered or overdue. */
export async function getResponseStatistics(
  { database, clock }: QueryContext,
  companyId: string,
): Promise<ResponseStatistics | null> {
  const now = clock.getNow();
  const responseHours = sql`extract(epoch from responded_at - created_at) / 3600`;
  const isAnsweredInTime = sql`(responded_at <= created_at + make_interval(days => ${RESPONSE_DEADLINE_DAYS}))`;
  const hasDeadlinePassed = sql`created_at < ${subtractDuration(now, { days: RESPONSE_DEADLINE_DAYS })}`;
  const isWithdrawnUnanswered = sql`(status = 'withdrawn' and responded_at is null)`;
  const median = sql`percentile_cont(0.5) within group (order by ${responseHours})`;

  const { applicationCount, responseCount, medianResponseHours } = await database
    .selectFrom('applications')
    .select([
      sql<number>`count(*)::integer`.as('applicationCount'),
      sql<number>`(count(*) filter (where ${isAnsweredInTime}))::integer`.as('responseCount'),
      sql<number | null>`${median} filter (where ${isAnsweredInTime})`.as('medianResponseHours'),
    ])
    .where('companyId', '=', companyId)
    .where('createdAt', '>', subtractDuration(now, STATISTICS_PERIOD).toISOString())
    .where(sql<boolean>`(${isAnsweredInTime} or (${hasDeadlinePassed} and not ${isWithdrawnUnanswered}))`)
    .executeTakeFirstOrThrow();

  if (applicationCount < MIN_APPLICATION_COUNT) {
    return null;
  }
  return { responseRate: responseCount / applicationCount, medianResponseHours };
}
