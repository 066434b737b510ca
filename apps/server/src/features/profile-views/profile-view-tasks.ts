// SKELETON
import type { Task } from '../../jobs/task.ts';

export const PROFILE_VIEW_TASKS: Task[] = [];
