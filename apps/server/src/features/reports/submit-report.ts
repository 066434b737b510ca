import { randomUUID } from 'node:crypto';
import type { Report, ReportInput } from '@fach/domain/reports/report-schemas';
import { sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { sendReportReceiptTask } from '../moderation/moderation-tasks.ts';
import { getReportTarget } from './get-report-target.ts';

const REPORT_LIMIT: RateLimit = { name: 'reports_per_hour', maxCount: 20, window: { hours: 1 } };

interface ReportSource {
  /** `null` for a visitor. */
  reporter: Viewer | null;
  clientAddress: string;
}

/** Repeating a report that is still open returns that report and sends no second receipt. */
export async function submitReport(
  context: QueryContext,
  { reporter, clientAddress }: ReportSource,
  input: ReportInput,
): Promise<Report> {
  const id = randomUUID();
  const now = context.clock.getNow();
  const target = await getReportTarget(context, input, reporter);
  const accountColumns = reporter && { reporterId: reporter.id, reporterName: null, reporterEmail: null };

  return context.database.transaction().execute(async (transaction) => {
    await consumeRateLimit(transaction, REPORT_LIMIT, clientAddress, now);
    const report = await transaction
      .insertInto('reports')
      .values({ ...input, ...target, ...accountColumns, id, createdAt: now })
      .onConflict((conflict) =>
        conflict
          .expression(sql`target_id, reason, md5(details), reporter_id, reporter_email`)
          .where('actionId', 'is', null)
          // The update changes no value; unlike `do nothing`, it returns the existing row.
          .doUpdateSet({ reason: input.reason }),
      )
      .returning(['id', 'targetType', 'targetId', 'reason', 'details'])
      .executeTakeFirstOrThrow();
    if (report.id === id) {
      await enqueueJob(transaction, sendReportReceiptTask, { reportId: id });
    }
    return report;
  });
}
