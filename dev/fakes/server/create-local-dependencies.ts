import { createDirectoryFileStore } from '@fach/server/adapters/directory-file-store';
import { configSchema } from '@fach/server/config';
import { createConnectionPool, createDatabase } from '@fach/server/database/database';
import type { Dependencies } from '@fach/server/dependencies';
import { createLogger } from '@fach/server/logging/create-logger';
import { createFakeAnalytics, type FakeAnalytics } from './fake-analytics.ts';
import { createFakeClock, type FakeClock } from './fake-clock.ts';
import { createFakeErrorReporter, type FakeErrorReporter } from './fake-error-reporter.ts';
import { createFakeMailer, type FakeMailer } from './fake-mailer.ts';
import { createFakePushSender, type FakePushSender } from './fake-push-sender.ts';

export interface LocalDependencies extends Dependencies {
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  errorReporter: FakeErrorReporter;
  analytics: FakeAnalytics;
}

interface LocalEnvironment extends Record<string, string> {
  DATABASE_URL: string;
  FILE_DIRECTORY: string;
}

/** Values for the required variables that matter only in production. */
export const LOCAL_ENVIRONMENT_DEFAULTS = {
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Fach <no-reply@fach.example>',
  PUBLIC_URL: 'http://127.0.0.1:3000',
  APP_SECRET: 'local-secret-that-protects-no-real-data',
};

/** A real database and file directory, with a fake for every other service. */
export function createLocalDependencies(
  environment: LocalEnvironment,
  database = createDatabase(createConnectionPool(environment.DATABASE_URL)),
): LocalDependencies {
  const config = configSchema.parse({ ...LOCAL_ENVIRONMENT_DEFAULTS, LOG_LEVEL: 'warn', ...environment });
  return {
    config,
    database,
    countWaitingQueries: () => 0,
    logger: createLogger(config.LOG_LEVEL),
    fileStore: createDirectoryFileStore(environment.FILE_DIRECTORY),
    clock: createFakeClock(),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    errorReporter: createFakeErrorReporter(),
    analytics: createFakeAnalytics(),
  };
}
