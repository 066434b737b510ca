import { dehydrate, type DehydratedState, type InfiniteData, type QueryClient } from '@tanstack/react-query';

type DehydratedQuery = DehydratedState['queries'][number];

// Android cannot read a stored value over about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;
// A refresh requests each restored page in sequence.
const MAX_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPageCount(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
}

/** A query whose last refresh failed still has data to show. */
function removeError(query: DehydratedQuery): DehydratedQuery {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}

/** Keeps the most recently updated queries that fit into MAX_CACHE_LENGTH. */
function limitCacheLength(queries: DehydratedQuery[]): DehydratedQuery[] {
  const newestFirst = [...queries].sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const retainedQueries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      retainedQueries.push(query);
      remainingLength -= length;
    }
  }
  return retainedQueries;
}

/** Returns the part of the cache that is stored on the device. */
export function dehydrateCache(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => query.state.data !== undefined,
    serializeData: limitPageCount,
  });
  return { mutations: [], queries: limitCacheLength(queries.map(removeError)) };
}
