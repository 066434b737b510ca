import { subtractDuration } from '@fach/domain/dates/durations';
import { idSchema } from '@fach/domain/ids/id-schemas';
import { z } from 'zod';
import { defineTask, type Task } from '../../jobs/task.ts';
import { type Email, type Mailer, RecipientRefusedError } from '../../ports/mailer.ts';
import { isSuspended } from '../accounts/is-suspended.ts';
import { findReport } from '../reports/report-queries.ts';
import { findAction } from './action-queries.ts';
import { buildActionEmail, buildReportDecisionEmail, buildReportReceiptEmail } from './moderation-emails.ts';

const ACTION_RETENTION = { years: 2 };

/** `email` is undefined if its recipient has no address. A refused address ends the job, since no retry can succeed. */
async function deliverEmail(mailer: Mailer, email: Email | undefined): Promise<void> {
  if (!email) {
    return;
  }
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    if (!(error instanceof RecipientRefusedError)) throw error;
  }
}

export const sendActionEmailTask = defineTask({
  name: 'send_moderation_action_email',
  payloadSchema: z.object({ actionId: idSchema }),
  async run({ config, database, mailer }, { actionId }) {
    const action = await findAction(database, actionId);
    await deliverEmail(mailer, action && buildActionEmail(config, action));
  },
});

export const sendReportReceiptTask = defineTask({
  name: 'send_report_receipt',
  payloadSchema: z.object({ reportId: idSchema }),
  async run({ database, mailer }, { reportId }) {
    const report = await findReport(database, reportId);
    await deliverEmail(mailer, report && buildReportReceiptEmail(report));
  },
});

export const sendReportDecisionTask = defineTask({
  name: 'send_report_decision',
  payloadSchema: z.object({ reportId: idSchema, actionId: idSchema }),
  async run({ config, database, mailer }, { reportId, actionId }) {
    const [report, action] = await Promise.all([findReport(database, reportId), findAction(database, actionId)]);
    await deliverEmail(mailer, report && action && buildReportDecisionEmail(config, report, action));
  },
});

const purgeModerationRecordsTask = defineTask({
  name: 'purge_moderation_records',
  schedule: '40 2 * * *',
  payloadSchema: z.object({}),
  async run({ database, clock }) {
    const now = clock.getNow();
    await database.deleteFrom('operatorSessions').where('expiresAt', '<=', now.toISOString()).execute();
    // The reports that an action decided are deleted with it. A suspension keeps its history for as long as it lasts.
    await database
      .deleteFrom('moderationActions')
      .where('createdAt', '<=', subtractDuration(now, ACTION_RETENTION).toISOString())
      .where((where) => where.not(isSuspended(where.ref('userId'))))
      .execute();
  },
});

export const MODERATION_TASKS: Task[] = [
  sendActionEmailTask,
  sendReportReceiptTask,
  sendReportDecisionTask,
  purgeModerationRecordsTask,
];
