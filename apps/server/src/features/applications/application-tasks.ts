import { z } from 'zod';
import { defineTask, type Task } from '../../jobs/task.ts';
import { sendApplicationReminders } from './send-application-reminders.ts';

const sendApplicationRemindersTask = defineTask({
  name: 'send_application_reminders',
  // Every hour of the working day, so that a missed run delays a reminder by an hour and none arrives at night.
  schedule: '10 7-15 * * *',
  payloadSchema: z.object({}),
  run: sendApplicationReminders,
});

export const APPLICATION_TASKS: Task[] = [sendApplicationRemindersTask];
