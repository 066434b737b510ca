import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './database/database.ts';
import type { Analytics } from './ports/analytics.ts';
import type { Clock } from './ports/clock.ts';
import type { ErrorReporter } from './ports/error-reporter.ts';
import type { FileStore } from './ports/file-store.ts';
import type { Mailer } from './ports/mailer.ts';
import type { PushSender } from './ports/push-sender.ts';

/** What building SQL needs. It has no clock, because `prepareQuery` keeps the SQL. */
export interface SqlContext {
  config: Pick<Config, 'PUBLIC_URL'>;
  database: Database;
}

/** What a query needs to build a response. */
export interface QueryContext extends SqlContext {
  config: Config;
  clock: Clock;
}

/** What an entry point creates and passes to the server and the worker. */
export interface Dependencies extends QueryContext {
  /** Counts the queries and transactions that wait for a connection of `database`. */
  countWaitingQueries: () => number;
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
