// SKELETON
import type { Task } from '../../jobs/task.ts';

export const APPLICATION_TASKS: Task[] = [];
