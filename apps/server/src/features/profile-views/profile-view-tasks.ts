import { subtractDuration } from '@fach/domain/dates/durations';
import { PROFILE_VIEW_RETENTION } from '@fach/domain/profile-views/profile-view-schemas';
import { z } from 'zod';
import { defineTask, type Task } from '../../jobs/task.ts';

const purgeProfileViewsTask = defineTask({
  name: 'purge_profile_views',
  schedule: '35 * * * *',
  payloadSchema: z.object({}),
  async run({ database, clock }) {
    const retentionStart = subtractDuration(clock.getNow(), PROFILE_VIEW_RETENTION);
    await database.deleteFrom('profileViews').where('viewedAt', '<', retentionStart.toISOString()).execute();
  },
});

export const PROFILE_VIEW_TASKS: Task[] = [purgeProfileViewsTask];
