import { act, waitFor } from '@testing-library/react-native';
import { getAccountStorageKey } from '../src/services/account-storage.ts';

export function getCacheKey(user) {
  return getAccountStorageKey(user.id, 'query-cache');
}

/** Waits until the cache that is stored for `user` contains `text`. */
export function waitForStoredCache(device, user, text) {
  return waitFor(async () => expect(await device.storage.getItem(getCacheKey(user))).toContain(text));
}

export function setOnline(device, isOnline) {
  return act(() => device.network.setOnline(isOnline));
}
