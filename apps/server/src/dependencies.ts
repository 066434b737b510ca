import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { ConnectionQueue } from './database/create-dialect.ts';
import type { Database } from './database/database.ts';
import type { Analytics } from './ports/analytics.ts';
import type { Clock } from './ports/clock.ts';
import type { ErrorReporter } from './ports/error-reporter.ts';
import type { FileStore } from './ports/file-store.ts';
import type { Mailer } from './ports/mailer.ts';
import type { PushSender } from './ports/push-sender.ts';

/** What a query needs to build a response. */
export interface QueryContext {
  config: Config;
  database: Database;
  clock: Clock;
}

/** What an entry point creates and passes to the server and the worker. */
export interface Dependencies extends QueryContext {
  connectionQueue: ConnectionQueue;
  logger: Logger;
  mailer: Mailer;
  fileStore: FileStore;
  pushSender: PushSender;
  errorReporter: ErrorReporter;
  analytics: Analytics;
}

export async function closeDependencies({ database, errorReporter, analytics }: Dependencies): Promise<void> {
  await Promise.all([database.destroy(), errorReporter.flushReports(), analytics.flushEvents()]);
}
