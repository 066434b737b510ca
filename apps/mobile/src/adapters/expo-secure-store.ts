import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStore } from '../ports/key-value-store.ts';

export function createExpoSecureStore(): SecureStore {
  return { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
}
