import type { Database } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { sendReportDecisionTask } from './moderation-tasks.ts';

type ReportFilter = { id: string } | { targetId: string; targetType: 'offer' } | { targetUserId: string };

/** Closes the open reports that match `filter`, and enqueues an email to each reporter. */
export async function decideReports(transaction: Database, actionId: string, filter: ReportFilter): Promise<void> {
  const reports = await transaction
    .updateTable('reports')
    .set({ actionId })
    .where((where) => where.and(filter))
    .where('actionId', 'is', null)
    .returning('id')
    .execute();
  for (const report of reports) {
    await enqueueJob(transaction, sendReportDecisionTask, { reportId: report.id, actionId });
  }
}
