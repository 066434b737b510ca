import type { QueryContext } from '../../dependencies.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { markNotificationsRead } from '../notifications/mark-notifications-read.ts';
import { getThread } from './thread-queries.ts';

/** A message that arrived after `lastMessageId` has not been shown to `reader`, and stays unread. */
export async function markMessagesRead(
  { database, clock }: QueryContext,
  reader: Viewer,
  applicationId: string,
  lastMessageId: string,
): Promise<void> {
  const now = clock.getNow();
  const { otherPartyId } = await getThread(database, reader, applicationId);
  const lastCreatedAt = database
    .selectFrom('messages')
    .select('createdAt')
    .where('id', '=', lastMessageId)
    .where('applicationId', '=', applicationId);
  await database
    .updateTable('messages')
    .set({ readAt: now })
    .where('applicationId', '=', applicationId)
    .where('senderId', '=', otherPartyId)
    .where('readAt', 'is', null)
    .where('createdAt', '<=', lastCreatedAt)
    .execute();
  await markNotificationsRead(database, now, reader.id, { type: 'message', applicationId });
}
