import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../ports/dependencies.ts';
import { useSession } from '../sign-in/use-session.ts';
import type { OfferSearch } from './offer-search.ts';
import { loadOfferSearch, saveOfferSearch } from './stored-offer-search.ts';

/** Returns the user's last search, or `defaultSearch` if there is none, or undefined while it is being read. */
export function useStoredOfferSearch(
  defaultSearch: OfferSearch,
): [search: OfferSearch | undefined, changeSearch: (search: OfferSearch) => void] {
  const { storage } = useDependencies();
  const userId = useSession()?.user.id;
  const isFocused = useIsFocused();
  const [storedSearch, setStoredSearch] = useState<OfferSearch | null>();

  // Another screen can store a search, such as a job alert's, so it is read again on each focus.
  useEffect(() => {
    if (isFocused) void loadOfferSearch(storage, userId).then(setStoredSearch);
  }, [isFocused, storage, userId]);

  function changeSearch(search: OfferSearch): void {
    setStoredSearch(search);
    void saveOfferSearch(storage, userId, search);
  }

  return [storedSearch === null ? defaultSearch : storedSearch, changeSearch];
}
