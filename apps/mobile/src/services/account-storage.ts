import type { KeyValueStore } from '../ports/key-value-store.ts';

const ACCOUNT_KEY_PREFIX = 'account:';

/** Returns the storage key of a value that belongs to one account, and that sign-out removes. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}:${name}`;
}

export async function removeAccountValues(storage: KeyValueStore, retainedUserId?: string): Promise<void> {
  const keys = await storage.getAllKeys();
  const removedKeys = keys
    .filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX))
    .filter((key) => retainedUserId === undefined || !key.startsWith(getAccountStorageKey(retainedUserId, '')));
  await Promise.all(removedKeys.map((key) => storage.removeItem(key)));
}
