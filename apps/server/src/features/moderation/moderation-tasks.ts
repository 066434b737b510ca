// SKELETON
import type { Task } from '../../jobs/task.ts';

export const MODERATION_TASKS: Task[] = [];
