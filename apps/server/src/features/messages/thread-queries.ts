import type { ThreadStatus } from '@fach/domain/messages/message-schemas';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { canContact, isApplicationParty, selectOtherPartyId } from '../applications/application-access.ts';

/** The enclosing query must select from `applications`. */
export function selectThreadStatus(viewer: Viewer): RawBuilder<ThreadStatus> {
  const otherPartyId = selectOtherPartyId(viewer);
  return sql`case
    when not ${canContact(viewer.id, otherPartyId)} then 'unavailable'
    when applications.status in ('withdrawn', 'rejected') then 'read_only'
    when (select deleted_at is not null from users where id = ${otherPartyId}) then 'read_only'
    else 'open'
  end`;
}

/** The enclosing query must select from `applications`. */
export function selectUnreadMessageCount(viewer: Viewer): RawBuilder<number> {
  return sql`(
    select count(*)::integer from messages
    where application_id = applications.id
      and read_at is null
      and sender_id <> ${viewer.id}
      and ${canContact(viewer.id, sql.ref('messages.senderId'))}
  )`;
}

/** An unavailable thread is not found. With `isLocking`, the status cannot change until the transaction ends. */
export function getThread(
  database: Database,
  viewer: Viewer,
  applicationId: string,
  { isLocking = false } = {},
): Promise<{ threadStatus: ThreadStatus; otherPartyId: string }> {
  const otherPartyId = selectOtherPartyId(viewer);
  return database
    .selectFrom('applications')
    .select([selectThreadStatus(viewer).as('threadStatus'), otherPartyId.as('otherPartyId')])
    .where('id', '=', applicationId)
    .where(isApplicationParty(viewer))
    .where(canContact(viewer.id, otherPartyId))
    .$if(isLocking, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => createNotFoundError('thread of application', applicationId));
}
