import type { Database } from '../../database/database.ts';

/**
 * Deletes the account's blocks and the copies of its text in reports. Reports and the action log remain until they
 * are purged; the deletion moves them to the account's tombstone.
 */
export async function deleteSafetyRecords(transaction: Database, userId: string): Promise<void> {
  await transaction
    .deleteFrom('blocks')
    .where((where) => where.or({ blockerId: userId, blockedId: userId }))
    .execute();
  await transaction.updateTable('reports').set({ targetText: null }).where('targetUserId', '=', userId).execute();
}

/** Returns the account's part of the data export. It reveals neither who blocked nor who reported the account. */
export async function exportSafetyRecords(database: Database, userId: string): Promise<Record<string, object[]>> {
  return {
    blocks: await database
      .selectFrom('blocks')
      .select(['blockedId', 'blockedName', 'createdAt'])
      .where('blockerId', '=', userId)
      .execute(),
    reports: await database
      .selectFrom('reports')
      .select(['id', 'targetType', 'targetId', 'reason', 'details', 'createdAt'])
      .where('reporterId', '=', userId)
      .execute(),
    verificationRequests: await database
      .selectFrom('verificationRequests')
      .select(['registerNumber', 'rejectionReason', 'createdAt'])
      .where('companyId', '=', userId)
      .execute(),
    moderationActions: await database
      .selectFrom('moderationActions')
      .select(['type', 'offerId', 'reason', 'violation', 'verificationMethod', 'createdAt'])
      .where('userId', '=', userId)
      .where('type', '<>', 'dismiss_report')
      .execute(),
  };
}
