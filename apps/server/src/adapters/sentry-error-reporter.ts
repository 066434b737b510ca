import { redactErrorEvent } from '@fach/domain/monitoring/redact-error-event';
import * as Sentry from '@sentry/node';
import type { ErrorReporter } from '../ports/error-reporter.ts';

const FLUSH_TIMEOUT_MS = 2000;

export function createSentryErrorReporter(dsn: string): ErrorReporter {
  Sentry.init({
    dsn,
    // The default integrations instrument HTTP and SQL, which costs time and records URLs and request bodies.
    defaultIntegrations: false,
    enableOpenTelemetrySetup: false,
    enableRuntimeChannelInjection: false,
    // `registerCrashHandler` reports crashes. The SDK's integrations for them print the unredacted error to stderr.
    integrations: [Sentry.linkedErrorsIntegration()],
    dataCollection: { userInfo: false },
    beforeSend: redactErrorEvent,
  });

  return {
    reportError(error, { userId, taskName, isCrash = false }) {
      Sentry.captureException(error, {
        captureContext: { level: isCrash ? 'fatal' : 'error', user: { id: userId }, tags: { taskName } },
        mechanism: { handled: !isCrash },
      });
    },
    async flushReports() {
      await Sentry.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
