import * as Sentry from '@sentry/node';
import type { ErrorReporter } from '../ports/error-reporter.ts';

const FLUSH_TIMEOUT_MS = 2000;

export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  Sentry.init({ dsn, defaultIntegrations: false });
  return {
    reportError(error, { userId, taskName }) {
      Sentry.captureException(error, { user: { id: userId }, tags: { taskName } });
    },
    async flushReports() {
      await Sentry.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
