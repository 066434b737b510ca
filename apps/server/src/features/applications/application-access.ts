import { type Expression, type RawBuilder, sql } from 'kysely';
import { isSuspended } from '../accounts/is-suspended.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { isBlocked } from '../blocks/is-blocked.ts';

/** Whether `viewer` sent or received the application. The enclosing query must select from `applications`. */
export function isApplicationParty(viewer: Viewer): RawBuilder<boolean> {
  const partyColumn = viewer.role === 'company' ? 'applications.companyId' : 'applications.tradespersonId';
  return sql`${sql.ref(partyColumn)} = ${viewer.id}`;
}

/** The id of the party that is not `viewer`. The enclosing query must select from `applications`. */
export function selectOtherPartyId(viewer: Viewer): RawBuilder<string> {
  return sql.ref(viewer.role === 'company' ? 'applications.tradespersonId' : 'applications.companyId');
}

/** A block and a suspension have the same effect, so no response tells one from the other. */
export function canContact(userId: Expression<string> | string, otherUserId: Expression<string>): RawBuilder<boolean> {
  return sql`(not ${isBlocked(userId, otherUserId)} and not ${isSuspended(otherUserId)})`;
}
