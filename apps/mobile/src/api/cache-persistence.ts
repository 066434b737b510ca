import type { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, type Persister, persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import type { Dependencies } from '../ports/dependencies.ts';
import type { KeyValueStore } from '../ports/key-value-store.ts';
import { getAccountStorageKey } from '../services/account-storage.ts';
import { dehydrateCache } from './dehydrate-cache.ts';

// Also the queries' gcTime, which is a timer delay and must stay below 2^31 ms.
export const MAX_CACHE_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const SAVE_DELAY_MS = 1000;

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

/** Any release can change a query key or the shape of a response, so the cache of another `appVersion` is discarded. */
export async function restoreQueryCache(
  { storage, appVersion }: Dependencies,
  queryClient: QueryClient,
  userId: string,
): Promise<void> {
  const persister = createPersister(storage, userId);
  try {
    await persistQueryClientRestore({ queryClient, persister, maxAge: MAX_CACHE_AGE_MS, buster: appVersion });
  } catch {
    // The library has removed the unreadable cache, and the app starts without one.
  }
}

/**
 * Saves the cache shortly after each change, for the account that is signed in at that moment, so that a delayed
 * save cannot write after sign-out. Returns a function that stops saving.
 */
export function persistQueryCache(
  { storage, appVersion }: Dependencies,
  queryClient: QueryClient,
  getUserId: () => string | undefined,
): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveCache(): Promise<void> {
    saveTimer = undefined;
    const userId = getUserId();
    if (!userId) return;
    const clientState = dehydrateCache(queryClient);
    try {
      await createPersister(storage, userId).persistClient({ buster: appVersion, timestamp: Date.now(), clientState });
    } catch {
      // The device's storage is full. The app works from memory, and the next change tries again.
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' || event.type === 'removed') {
      saveTimer ??= setTimeout(() => void saveCache(), SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}
