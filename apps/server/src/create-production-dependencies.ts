import { createFileStore } from './adapters/create-file-store.ts';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { createSystemClock } from './adapters/system-clock.ts';
import type { Config } from './config.ts';
import { createConnectionPool, createDatabase } from './database/database.ts';
import type { Dependencies } from './dependencies.ts';
import { createLogger } from './logging/create-logger.ts';
import type { Analytics } from './ports/analytics.ts';
import type { ErrorReporter } from './ports/error-reporter.ts';

const DISABLED_ERROR_REPORTER: ErrorReporter = { reportError: () => undefined, flushReports: () => Promise.resolve() };
const DISABLED_ANALYTICS: Analytics = { captureEvent: () => undefined, flushEvents: () => Promise.resolve() };

async function createErrorReporter(config: Config): Promise<ErrorReporter> {
  if (config.SENTRY_DSN === undefined) {
    return DISABLED_ERROR_REPORTER;
  }
  const { createSentryErrorReporter } = await import('./adapters/sentry-error-reporter.ts');
  return createSentryErrorReporter(config.SENTRY_DSN);
}

async function createAnalytics(config: Config): Promise<Analytics> {
  if (config.POSTHOG_KEY === undefined) {
    return DISABLED_ANALYTICS;
  }
  const { createPostHogAnalytics } = await import('./adapters/posthog-analytics.ts');
  return createPostHogAnalytics(config.POSTHOG_KEY, config.POSTHOG_HOST);
}

/** Imports the adapters for S3, Sentry and PostHog only if `config` enables them, because each SDK occupies memory. */
export async function createProductionDependencies(
  config: Config,
  databaseTimeoutSeconds?: number,
): Promise<Dependencies> {
  const pool = createConnectionPool(config.DATABASE_URL, { timeoutSeconds: databaseTimeoutSeconds });
  return {
    config,
    database: createDatabase(pool),
    countWaitingQueries: () => pool.stats.waiting,
    clock: createSystemClock(),
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStore: await createFileStore(config),
    pushSender: createExpoPushSender(config.EXPO_ACCESS_TOKEN),
    errorReporter: await createErrorReporter(config),
    analytics: await createAnalytics(config),
  };
}
