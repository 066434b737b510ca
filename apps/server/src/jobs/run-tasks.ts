import { addAbortListener, EventEmitter, once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { type ParsedCronItem, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { createRunnerOptions } from './create-runner-options.ts';
import { startHeartbeat } from './start-heartbeat.ts';
import type { Task } from './task.ts';

const JOB_CONCURRENCY = 6;
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 500;
/** A runner that starts enqueues the scheduled jobs that were missed within this period. */
const BACKFILL_PERIOD_MS = 60 * 60 * 1000;

function listCronItems(tasks: Task[]): ParsedCronItem[] {
  return parseCronItems(
    tasks.flatMap(({ name, schedule, maxAttemptCount, priority }) => {
      const options = { maxAttempts: maxAttemptCount, priority, jobKey: name, backfillPeriod: BACKFILL_PERIOD_MS };
      return schedule ? [{ task: name, match: schedule, options }] : [];
    }),
  );
}

/** Settles when `stopSignal` or a database error has stopped the runner. */
async function runUntilInterrupted(dependencies: Dependencies, tasks: Task[], stopSignal: AbortSignal): Promise<void> {
  using resources = new DisposableStack();
  const events = new EventEmitter() as WorkerEvents;
  events.once('pool:create', ({ workerPool }) => resources.use(startHeartbeat(dependencies, workerPool.id)));
  const workerExits: Promise<void>[] = [];
  events.on('worker:create', ({ worker }) => workerExits.push(worker.promise));
  const runner = await run({
    ...createRunnerOptions(dependencies, tasks),
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: listCronItems(tasks),
    events,
    // Without batching, a failure to record a job's result is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  // stop() rejects only if the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(() => undefined);
  resources.use(addAbortListener(stopSignal, stopRunner));

  async function stopAfterDatabaseError(): Promise<void> {
    // Either error can leave a job locked, for as long as this runner sends heartbeats.
    await Promise.race([once(events, 'worker:getJob:error'), once(events, 'pool:fatalError')]);
    stopRunner();
    // In Graphile Worker 0.18, runner.promise never settles once two batches of job results have failed.
    await Promise.allSettled(workerExits);
  }
  await Promise.race([runner.promise, stopAfterDatabaseError()]);
}

/** Runs the jobs of `tasks` until `stopSignal` aborts, with a new runner after each database error. */
export async function runTasks(dependencies: Dependencies, tasks: Task[], stopSignal: AbortSignal): Promise<void> {
  while (!stopSignal.aborted) {
    const restartDelay = wait(RESTART_DELAY_MS);
    await runUntilInterrupted(dependencies, tasks, stopSignal).catch((error: unknown) => {
      dependencies.logger.error({ err: error }, 'job runner failed');
    });
    await restartDelay;
  }
}
