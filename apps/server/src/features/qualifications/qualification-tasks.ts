// SKELETON
import type { Task } from '../../jobs/task.ts';

export const QUALIFICATION_TASKS: Task[] = [];
