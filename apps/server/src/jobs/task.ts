import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';

/** Work that the worker process runs. A job can run more than once, so `run` must be idempotent. */
export interface Task<Payload = unknown> {
  /** Stored with each queued job, so it must not change between releases. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab time expression in UTC. The worker enqueues a scheduled task itself, with an empty payload. */
  schedule?: string;
  /** Defaults to 25 attempts, spread over four days. */
  maxAttemptCount?: number;
  /** Jobs with a lower value run first. Defaults to 0. */
  priority?: number;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Infers the payload type of `run` from `payloadSchema`. */
export function defineTask<Payload>(task: Task<Payload>): Task<Payload> {
  return task;
}
