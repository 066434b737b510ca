import { expect, it } from 'vitest';
import { TASKS } from './tasks.ts';

it.each(['purge_sign_in_records', 'purge_profile_views', 'purge_notifications', 'purge_rate_limit_counters'])(
  'schedules %s hourly',
  (taskName) => {
    expect(TASKS.find((task) => task.name === taskName).schedule).toMatch(/^\d+ \* \* \* \*$/);
  },
);
