import { createFileStore } from './adapters/create-file-store.ts';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import { createPostHogAnalytics } from './adapters/posthog-analytics.ts';
import { createSentryErrorReporter } from './adapters/sentry-error-reporter.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { createSystemClock } from './adapters/system-clock.ts';
import type { Config } from './config.ts';
import { createDatabase } from './database/database.ts';
import type { Dependencies } from './dependencies.ts';
import { createLogger } from './logging/create-logger.ts';

export function createProductionDependencies(config: Config, databaseTimeoutSeconds?: number): Dependencies {
  const connectionQueue = { length: 0 };
  return {
    config,
    connectionQueue,
    database: createDatabase(config.DATABASE_URL, { timeoutSeconds: databaseTimeoutSeconds, connectionQueue }),
    clock: createSystemClock(),
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStore: createFileStore(config),
    pushSender: createExpoPushSender(config.EXPO_ACCESS_TOKEN),
    errorReporter: createSentryErrorReporter(config.SENTRY_DSN),
    analytics: createPostHogAnalytics(config.POSTHOG_KEY, config.POSTHOG_HOST),
  };
}
