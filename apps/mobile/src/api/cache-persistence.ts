import { dehydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import { type PersistedClient, type Persister, persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../ports/key-value-store.ts';
import { getAccountStorageKey } from '../services/account-storage.ts';

/** Increment it when a query key or the shape of a response changes: a cache of another version is discarded. */
const CACHE_FORMAT_VERSION = '1';
// Also the queries' gcTime, which is a timer delay and must stay below 2^31 ms.
export const MAX_CACHE_AGE_MS = 21 * 24 * 60 * 60 * 1000;
// Android cannot read a stored value over about 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;
const SAVE_DELAY_MS = 1000;

/** Keeps the most recently updated queries that fit into MAX_CACHE_LENGTH. */
function limitCacheLength(queries: DehydratedState['queries']): DehydratedState['queries'] {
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

export function createPersister(storage: KeyValueStore, userId: string): Persister {
  const key = getAccountStorageKey(userId, 'query-cache');
  return {
    persistClient: (client) => storage.setItem(key, JSON.stringify(client)),
    restoreClient: async () => {
      const json = await storage.getItem(key);
      return json === null ? undefined : (JSON.parse(json) as PersistedClient);
    },
    removeClient: () => storage.removeItem(key),
  };
}

export async function restoreQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStore,
  userId: string,
): Promise<void> {
  const persister = createPersister(storage, userId);
  // The library removes an unreadable cache and then rethrows; the app starts without one.
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    buster: CACHE_FORMAT_VERSION,
  }).catch(() => undefined);
}

async function saveQueryCache(queryClient: QueryClient, persister: Persister): Promise<void> {
  // A query whose last refresh failed still has data to show. Its error is not stored.
  const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: (query) => query.state.data !== undefined });
  const successfulQueries = queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
  }));
  await persister.persistClient({
    buster: CACHE_FORMAT_VERSION,
    timestamp: Date.now(),
    clientState: { mutations: [], queries: limitCacheLength(successfulQueries) },
  });
}

/**
 * Saves the cache shortly after each change, for the account that is signed in at that moment, so that a delayed
 * save cannot write after sign-out. Returns a function that stops saving.
 */
export function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStore,
  getUserId: () => string | undefined,
): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveCurrentCache(): void {
    saveTimer = undefined;
    const userId = getUserId();
    if (userId) {
      void saveQueryCache(queryClient, createPersister(storage, userId));
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' || event.type === 'removed') {
      saveTimer ??= setTimeout(saveCurrentCache, SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}
