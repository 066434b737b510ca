import type { Offer } from '@fach/domain/offers/offer-schemas';
import type { SavedOffer } from '@fach/domain/saved-offers/saved-offer-schemas';
import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { invalidateResources, updateListItem } from '../../api/query-cache.ts';
import { type PagedQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';

const LIST_PATH = '/saved-offers';

export function useSavedOffersQuery(): PagedQuery<SavedOffer> {
  return usePagedQuery('offers', LIST_PATH);
}

function updateCachedOffer(queryClient: QueryClient, offerId: string, isSaved: boolean): void {
  updateListItem(queryClient, 'offers', offerId, { isSaved });
  queryClient.setQueryData<Offer>(['offers', 'detail', offerId], (offer) => offer && { ...offer, isSaved });
}

async function refreshSavedOffers(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: ['offers', 'list', LIST_PATH] };
  // Invalidation does not restart a first request that is still pending, and its response can predate the change.
  await queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
}

/** The mutation's input is the new value of `isSaved`. It shows at once, and is rolled back if the request fails. */
export function useSaveOfferMutation(offerId: string): UseMutationResult<undefined, Error, boolean> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  const path = `${LIST_PATH}/${offerId}`;

  function applyMutationResult(isSaved: boolean): void {
    const hasLaterMutation = queryClient.isMutating({ mutationKey: [path] }) > 1;
    if (!hasLaterMutation) {
      updateCachedOffer(queryClient, offerId, isSaved);
    }
  }

  return useMutation({
    mutationKey: [path],
    // Requests in one scope run in order, so the last of several quick taps wins.
    scope: { id: path },
    mutationFn: (isSaved) => (isSaved ? api.put(path) : api.delete(path)),
    onMutate: (isSaved) => updateCachedOffer(queryClient, offerId, isSaved),
    onSuccess: (_result, isSaved) => {
      // A list response that was in flight can have replaced the optimistic value.
      applyMutationResult(isSaved);
      return refreshSavedOffers(queryClient);
    },
    onError: (error, isSaved) => {
      applyMutationResult(!isSaved);
      showError(error);
      // If only the response was lost, the server has made the change.
      invalidateResources(queryClient, 'offers');
    },
  });
}
