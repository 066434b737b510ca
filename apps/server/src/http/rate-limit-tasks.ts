import { z } from 'zod';
import { defineTask, type Task } from '../jobs/task.ts';

const purgeRateLimitCountersTask = defineTask({
  name: 'purge_rate_limit_counters',
  schedule: '20 * * * *',
  payloadSchema: z.object({}),
  async run({ database, clock }) {
    await database.deleteFrom('rateLimitCounters').where('windowEndsAt', '<=', clock.getNow().toISOString()).execute();
  },
});

export const RATE_LIMIT_TASKS: Task[] = [purgeRateLimitCountersTask];
