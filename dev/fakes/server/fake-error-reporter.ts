import type { ErrorContext, ErrorReporter } from '@fach/server/ports/error-reporter';

export interface FakeErrorReporter extends ErrorReporter {
  reports: { error: unknown; context: ErrorContext }[];
}

export function createFakeErrorReporter(): FakeErrorReporter {
  const reports: FakeErrorReporter['reports'] = [];
  return {
    reports,
    reportError: (error, context) => reports.push({ error, context }),
    flushReports: () => Promise.resolve(),
  };
}
