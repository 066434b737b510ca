import { useLocalSearchParams } from 'expo-router';

/** Returns the route's `[id]`, encoded because a deep link can contain any text and the id goes into API paths. */
export function useIdParameter(): string {
  return encodeURIComponent(useLocalSearchParams<{ id: string }>().id);
}
