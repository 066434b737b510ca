import { idSchema } from '@fach/domain/ids/id-schemas';
import { z } from 'zod';
import { defineTask, type Task } from '../../jobs/task.ts';

/** These tables have no foreign key, so a transaction that overlaps an account's deletion can still insert into them. */
export const deleteOrphanedRowsTask = defineTask({
  name: 'delete_orphaned_rows',
  payloadSchema: z.object({ userId: idSchema }),
  async run({ database }, { userId }) {
    await database.deleteFrom('notifications').where('userId', '=', userId).execute();
    await database.deleteFrom('rateLimitCounters').where('subject', '=', userId).execute();
  },
});

export const ACCOUNT_TASKS: Task[] = [deleteOrphanedRowsTask];
