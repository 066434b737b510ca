import { type Expression, sql } from 'kysely';

/** The planner cannot see a subquery's value, so it chooses one plan for every value, and reuses it. */
export function hideFromPlanner<Value>(value: Expression<Value>): Expression<Value> {
  return sql`(select ${value})`;
}
