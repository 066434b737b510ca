// SKELETON
import type { Task } from '../../jobs/task.ts';

export const OFFER_TASKS: Task[] = [];
