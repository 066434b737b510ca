import type { Message } from '@fach/domain/messages/message-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { fetchPage } from '../../http/pagination.ts';

export const MESSAGE_COLUMNS = ['id', 'senderId', 'text', 'template', 'parameters', 'createdAt', 'readAt'] as const;

export function selectMessages(
  database: Database,
  applicationId: string,
): SelectQueryBuilder<Tables, 'messages', Message> {
  return database
    .selectFrom('messages')
    .select(MESSAGE_COLUMNS)
    .where('applicationId', '=', applicationId)
    .$castTo<Message>();
}

/** Does not check access. */
export function listMessages(database: Database, applicationId: string, cursor?: string): Promise<Page<Message>> {
  return fetchPage(selectMessages(database, applicationId), {
    cursor,
    sortColumns: ['messages.createdAt', 'messages.id'],
    getSortKey: (message) => [message.createdAt, message.id],
  });
}
