import type { Dependencies } from './dependencies.ts';
import { PUSH_TASKS } from './features/notifications/push-tasks.ts';
import { runTasks } from './jobs/run-tasks.ts';
import type { Task } from './jobs/task.ts';
import { TASKS } from './tasks.ts';

/** Runs queued and scheduled jobs. `stop` waits for the jobs in progress. */
export function createWorker(dependencies: Dependencies): { stop: () => Promise<void> } {
  const stopController = new AbortController();
  // Push jobs have a runner of their own, so that a push service that hangs blocks no other job.
  const pushTasks: Task[] = Object.values(PUSH_TASKS);
  const otherTasks = TASKS.filter((task) => !pushTasks.includes(task));
  const completion = Promise.all([
    runTasks(dependencies, pushTasks, stopController.signal),
    runTasks(dependencies, otherTasks, stopController.signal),
  ]);

  return {
    async stop() {
      stopController.abort();
      await completion;
    },
  };
}
