import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { decideReports } from './decide-reports.ts';
import type { Decision } from './moderation-schemas.ts';
import { recordAction } from './record-action.ts';

/** Closes the report without a restriction. Dismissing a decided report changes nothing. */
export async function dismissReport(
  { database, clock }: QueryContext,
  reportId: string,
  decision: Decision,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const report = await transaction
      .selectFrom('reports')
      .select(['targetUserId', 'actionId'])
      .where('id', '=', reportId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('report', reportId));
    if (report.actionId !== null) {
      return;
    }

    const actionId = await recordAction(transaction, {
      ...decision,
      type: 'dismiss_report',
      userId: report.targetUserId,
      createdAt: clock.getNow(),
    });
    await decideReports(transaction, actionId, { id: reportId });
  });
}
