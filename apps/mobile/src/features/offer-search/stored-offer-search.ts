import type { KeyValueStore } from '../../ports/key-value-store.ts';
import { getAccountStorageKey } from '../../services/account-storage.ts';
import { type OfferSearch, offerSearchSchema } from './offer-search.ts';

function getStorageKey(userId = 'visitor'): string {
  return getAccountStorageKey(userId, 'offer-search');
}

/** Returns null if no search is stored, or if the stored one is unreadable or no longer valid. */
export async function loadOfferSearch(storage: KeyValueStore, userId: string | undefined): Promise<OfferSearch | null> {
  try {
    const json = await storage.getItem(getStorageKey(userId));
    return json === null ? null : offerSearchSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function saveOfferSearch(
  storage: KeyValueStore,
  userId: string | undefined,
  { filters, locality }: OfferSearch,
): Promise<void> {
  return storage.setItem(getStorageKey(userId), JSON.stringify({ filters, locality }));
}
