// SKELETON
import type { Task } from '../../jobs/task.ts';

export const JOB_ALERT_TASKS: Task[] = [];
