// SKELETON
import type { ErrorReporter } from '../ports/error-reporter.ts';

export function createSentryErrorReporter(_dsn: string | undefined): ErrorReporter {
  return {};
}
