import { SIGN_IN_TASKS } from './features/sign-in/sign-in-tasks.ts';
import { RATE_LIMIT_TASKS } from './http/rate-limit-tasks.ts';
import type { Task } from './jobs/task.ts';

export const TASKS: Task[] = [...RATE_LIMIT_TASKS, ...SIGN_IN_TASKS];
