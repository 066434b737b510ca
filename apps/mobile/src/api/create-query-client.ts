import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { ErrorReporter } from '../ports/error-reporter.ts';
import { ApiError, NetworkError } from './api-errors.ts';
import { MAX_CACHE_AGE_MS } from './cache-persistence.ts';
import { UploadCancelledError } from './upload-cancelled-error.ts';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;
/** None of these is a defect of the app. The server reports its own errors. */
const EXPECTED_ERROR_CLASSES = [ApiError, NetworkError, UploadCancelledError];

function isTemporaryError(error: Error): boolean {
  return !(error instanceof ApiError) || error.problem.status >= 500;
}

/** `onRefreshError` receives the failures that a screen hides by showing its cached data. */
export function createQueryClient(errorReporter: ErrorReporter, onRefreshError: (error: Error) => void): QueryClient {
  function reportUnexpectedError(error: Error): void {
    const isExpected = EXPECTED_ERROR_CLASSES.some((errorClass) => error instanceof errorClass);
    if (!isExpected) errorReporter.reportError(error);
  }

  return new QueryClient({
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    queryCache: new QueryCache({
      onError: (error, query) => {
        reportUnexpectedError(error);
        if (query.state.data === undefined) {
          return;
        }
        if (error instanceof ApiError && error.problem.code === 'not_found') {
          // The resource was deleted or access to it has ended, so its cached copy must not stay readable.
          query.setState({ data: undefined });
        } else {
          onRefreshError(error);
        }
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
        refetchOnReconnect: 'always',
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTemporaryError(error),
      },
      // By default an offline mutation pauses, and would be sent when the user no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
