import { addAbortListener, EventEmitter } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { type ParsedCronItem, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import type { Dependencies } from './dependencies.ts';
import { createRunnerOptions } from './jobs/create-runner-options.ts';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from './jobs/worker-heartbeats.ts';
import { TASKS } from './tasks.ts';

const JOB_CONCURRENCY = 8;
const RESTART_DELAY_MS = 1000;

function listCronItems(): ParsedCronItem[] {
  return parseCronItems(
    TASKS.flatMap(({ name, schedule, maxAttemptCount, priority }) =>
      schedule
        ? [{ task: name, match: schedule, options: { maxAttempts: maxAttemptCount, priority, jobKey: name } }]
        : [],
    ),
  );
}

function startHeartbeat({ database, logger }: Dependencies, poolId: string): Disposable {
  return setInterval(() => {
    recordHeartbeat(database, poolId)
      .then(() => unlockAbandonedJobs(database))
      .catch((error: unknown) => logger.error({ err: error, poolId }, 'worker heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
}

/** Settles when `stopSignal` has stopped the runner, or when the runner has stopped itself after database errors. */
async function runJobs(dependencies: Dependencies, stopSignal: AbortSignal): Promise<void> {
  using resources = new DisposableStack();
  const events = new EventEmitter() as WorkerEvents;
  events.once('pool:create', ({ workerPool }) => resources.use(startHeartbeat(dependencies, workerPool.id)));
  const runner = await run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: listCronItems(),
    events,
  });

  // stop() rejects only if the runner is already stopping.
  resources.use(addAbortListener(stopSignal, () => void runner.stop().catch(() => undefined)));
  await runner.promise;
}

/** Runs queued and scheduled jobs, through database outages. `stop` waits for the jobs in progress. */
export function createWorker(dependencies: Dependencies): { stop: () => Promise<void> } {
  const stopController = new AbortController();

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      await runJobs(dependencies, stopController.signal).catch(async (error: unknown) => {
        dependencies.logger.error({ err: error }, `job runner failed; restarting in ${RESTART_DELAY_MS} ms`);
        await wait(RESTART_DELAY_MS);
      });
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
