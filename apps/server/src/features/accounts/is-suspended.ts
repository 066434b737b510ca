import { type Expression, type RawBuilder, sql } from 'kysely';

export function isSuspended(userId: Expression<string>): RawBuilder<boolean> {
  return sql`(${userId} in (select id from users where suspended_at is not null))`;
}
