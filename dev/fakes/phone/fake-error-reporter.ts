// SKELETON
import type { ErrorReporter } from '@fach/mobile/src/ports/error-reporter.ts';

export function createFakeErrorReporter(): ErrorReporter {
  return {};
}
