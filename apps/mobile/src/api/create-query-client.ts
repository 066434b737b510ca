import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './api-errors.ts';
import { MAX_CACHE_AGE_MS } from './cache-persistence.ts';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;

function isTemporaryError(error: Error): boolean {
  return !(error instanceof ApiError) || error.problem.status >= 500;
}

/** `onRefreshError` receives the failures that a screen hides by showing its cached data. */
export function createQueryClient(onRefreshError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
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
