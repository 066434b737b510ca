import { z } from 'zod';
import { defineTask, type Task } from '../../jobs/task.ts';
import { sendExpiryReminders } from './send-expiry-reminders.ts';

const sendExpiryRemindersTask = defineTask({
  name: 'send_expiry_reminders',
  schedule: '0 8 * * *',
  payloadSchema: z.object({}),
  run: sendExpiryReminders,
});

export const QUALIFICATION_TASKS: Task[] = [sendExpiryRemindersTask];
