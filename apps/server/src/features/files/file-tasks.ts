// SKELETON
import type { Task } from '../../jobs/task.ts';

export const FILE_TASKS: Task[] = [];
