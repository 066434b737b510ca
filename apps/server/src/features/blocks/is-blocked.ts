import { type Expression, type RawBuilder, sql } from 'kysely';

/** Whether either of the two users has blocked the other. */
export function isBlocked(
  userId: Expression<string> | string,
  otherUserId: Expression<string> | string,
): RawBuilder<boolean> {
  return sql`(${otherUserId} in (
    select blocked_id from blocks where blocker_id = ${userId}
    union all
    select blocker_id from blocks where blocked_id = ${userId}
  ))`;
}
