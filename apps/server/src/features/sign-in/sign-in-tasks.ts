import { subtractDuration } from '@fach/domain/dates/durations';
import { z } from 'zod';
import { defineTask, type Task } from '../../jobs/task.ts';
import { FAILURE_WINDOW } from './sign-in-code.ts';

const purgeSignInRecordsTask = defineTask({
  name: 'purge_sign_in_records',
  schedule: '10 * * * *',
  payloadSchema: z.object({}),
  async run({ database, clock }) {
    const now = clock.getNow();
    // An expired challenge is kept while its failed attempts count against the address.
    const challengeCutoff = subtractDuration(now, FAILURE_WINDOW);
    await database.deleteFrom('signInChallenges').where('expiresAt', '<=', challengeCutoff.toISOString()).execute();
    await database.deleteFrom('sessions').where('expiresAt', '<=', now.toISOString()).execute();
  },
});

export const SIGN_IN_TASKS: Task[] = [purgeSignInRecordsTask];
