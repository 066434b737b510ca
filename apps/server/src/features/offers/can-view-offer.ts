import { type Expression, type RawBuilder, sql } from 'kysely';
import { isSuspended } from '../accounts/is-suspended.ts';
import { isBlocked } from '../blocks/is-blocked.ts';

/** `viewerId` is undefined for a visitor. The enclosing query must select from `offers`. */
export function canViewOffer(viewerId: Expression<string> | string | undefined): RawBuilder<boolean> {
  const companyId = sql.ref<string>('offers.companyId');
  if (viewerId === undefined) {
    return sql`(offers.removed_at is null and not ${isSuspended(companyId)})`;
  }
  return sql`(
    (offers.removed_at is null or ${companyId} = ${viewerId})
    and not ${isSuspended(companyId)}
    and not ${isBlocked(viewerId, companyId)}
  )`;
}
