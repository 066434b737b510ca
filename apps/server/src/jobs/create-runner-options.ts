import { redactText } from '@fach/domain/monitoring/redact-text';
import { Logger, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { TASKS } from '../tasks.ts';
import type { Task } from './task.ts';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

function createTaskList(dependencies: Dependencies, tasks: Task[]): TaskList {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = async (payload): Promise<void> => {
      try {
        await task.run(dependencies, task.payloadSchema.parse(payload));
      } catch (error) {
        dependencies.errorReporter.reportError(error, { taskName: task.name });
        throw error;
      }
    };
  }
  return taskList;
}

export function createRunnerOptions(dependencies: Dependencies, tasks = TASKS): RunnerOptions {
  return {
    connectionString: dependencies.config.DATABASE_URL,
    taskList: createTaskList(dependencies, tasks),
    noHandleSignals: true,
    logger: new Logger((scope) => (level, message) => {
      dependencies.logger[LOG_LEVELS[level]](scope, redactText(message));
    }),
  };
}
