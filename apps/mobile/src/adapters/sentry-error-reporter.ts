import { redactErrorEvent } from '@fach/domain/monitoring/redact-error-event';
import type { ErrorReporter } from '../ports/error-reporter.ts';

type SentrySdk = typeof import('@sentry/react-native');

const IDLE_TIMEOUT_MS = 2000;

/** The SDK is 1.5 MB of bytecode, so it is evaluated only after the first screen is drawn. */
async function importSdkWhenIdle(): Promise<SentrySdk> {
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
  return import('@sentry/react-native');
}

/** The first call of either function starts the SDK. Without a `dsn`, it is never loaded. */
export function createSentryErrorReporter(dsn: string | undefined, importSdk = importSdkWhenIdle): ErrorReporter {
  let sdkPromise: Promise<SentrySdk> | undefined;

  async function startSdk(): Promise<SentrySdk> {
    const sdk = await importSdk();
    // Breadcrumbs hold request URLs and console output, and a native crash report bypasses beforeSend.
    sdk.init({ dsn, maxBreadcrumbs: 0, enableAutoSessionTracking: false, beforeSend: redactErrorEvent });
    return sdk;
  }

  function callSdk(callback: (sdk: SentrySdk) => void): void {
    if (!dsn) return;
    sdkPromise ??= startSdk();
    sdkPromise.then(callback).catch(() => undefined);
  }

  return {
    reportError: (error) => callSdk((sdk) => sdk.captureException(error)),
    setUserId: (userId) => callSdk((sdk) => sdk.setUser(userId ? { id: userId } : null)),
  };
}
