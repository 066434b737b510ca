import type { BlockedUser } from '@fach/domain/blocks/block-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import type { Database } from '../../database/database.ts';
import { fetchPage } from '../../http/pagination.ts';

export function listBlockedUsers(
  database: Database,
  blockerId: string,
  cursor: string | undefined,
): Promise<Page<BlockedUser>> {
  const query = database
    .selectFrom('blocks')
    .select(['blockedId as id', 'blockedName as name', 'createdAt'])
    .where('blockerId', '=', blockerId);
  return fetchPage(query, {
    cursor,
    sortColumns: ['createdAt', 'blockedId'],
    getSortKey: (user) => [user.createdAt, user.id],
  });
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database.deleteFrom('blocks').where('blockerId', '=', blockerId).where('blockedId', '=', blockedId).execute();
}
