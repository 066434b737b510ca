import { subtractDuration } from '@fach/domain/dates/durations';
import { idSchema } from '@fach/domain/ids/id-schemas';
import { z } from 'zod';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { defineTask, type Task } from '../../jobs/task.ts';
import { checkPushReceipts } from './check-push-receipts.ts';
import { PUSH_TASKS } from './push-tasks.ts';
import { isDigestDue, sendEmailDigest } from './send-email-digest.ts';

const NOTIFICATION_RETENTION = { days: 90 };

const checkPushReceiptsTask = defineTask({
  name: 'check_push_receipts',
  schedule: '*/5 * * * *',
  payloadSchema: z.object({}),
  run: checkPushReceipts,
});

const sendEmailDigestTask = defineTask({
  name: 'send_email_digest',
  payloadSchema: z.object({ userId: idSchema }),
  run: (dependencies, { userId }) => sendEmailDigest(dependencies, userId),
});

const enqueueEmailDigestsTask = defineTask({
  name: 'enqueue_email_digests',
  schedule: '* * * * *',
  payloadSchema: z.object({}),
  async run({ database, clock }) {
    const recipients = await database
      .selectFrom('notifications')
      .select('userId')
      .distinct()
      .where(isDigestDue(clock.getNow()))
      .execute();
    for (const { userId } of recipients) {
      // With one named queue, a mail server that hangs occupies one worker slot.
      const options = { jobKey: `email_digest:${userId}`, queueName: 'email_digests' };
      await enqueueJob(database, sendEmailDigestTask, { userId }, options);
    }
  },
});

const purgeNotificationsTask = defineTask({
  name: 'purge_notifications',
  schedule: '40 * * * *',
  payloadSchema: z.object({}),
  async run({ database, clock }) {
    const cutoff = subtractDuration(clock.getNow(), NOTIFICATION_RETENTION);
    await database.deleteFrom('notifications').where('createdAt', '<=', cutoff.toISOString()).execute();
  },
});

export const NOTIFICATION_TASKS: Task[] = [
  ...Object.values(PUSH_TASKS),
  checkPushReceiptsTask,
  sendEmailDigestTask,
  enqueueEmailDigestsTask,
  purgeNotificationsTask,
];
