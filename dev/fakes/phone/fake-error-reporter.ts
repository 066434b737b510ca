import type { ErrorReporter } from '@fach/mobile/src/ports/error-reporter.ts';

interface FakeErrorReporter extends ErrorReporter {
  reports: { error: unknown; userId: string | undefined }[];
}

export function createFakeErrorReporter(): FakeErrorReporter {
  const reports: FakeErrorReporter['reports'] = [];
  let currentUserId: string | undefined;
  return {
    reports,
    reportError: (error) => reports.push({ error, userId: currentUserId }),
    setUserId(userId) {
      currentUserId = userId;
    },
  };
}
