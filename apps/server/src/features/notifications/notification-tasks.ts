// SKELETON
import type { Task } from '../../jobs/task.ts';

export const NOTIFICATION_TASKS: Task[] = [];
