import {
  type NewOffer,
  type Offer,
  type OfferInput,
  offerInputSchema,
  type OfferStatus,
  type OfferSummary,
  type OwnOfferSummary,
} from '@fach/domain/offers/offer-schemas';
import { hashKey, useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client.ts';
import { findListItem, invalidateResources } from '../../api/query-cache.ts';
import { type PagedQuery, useApiQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

/** `summary` comes from a cached list until the offer itself has loaded. */
export function useOfferQuery(offerId: string): { query: UseQueryResult<Offer>; summary: OfferSummary | undefined } {
  const { api, queryClient } = useServices();
  const query = useApiQuery({
    queryKey: ['offers', 'detail', offerId],
    queryFn: () => api.get<Offer>(`/offers/${offerId}`),
  });
  return { query, summary: query.isPending ? findListItem<OfferSummary>(queryClient, 'offers', offerId) : query.data };
}

export function useOwnOffersQuery(status: OfferStatus): PagedQuery<OwnOfferSummary> {
  return usePagedQuery('offers', '/me/offers', { status });
}

function useOfferMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Offer>,
): UseMutationResult<Offer, Error, Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: (offer) => {
      queryClient.setQueryData(['offers', 'detail', offer.id], offer);
      invalidateResources(queryClient, 'offers', 'applications');
    },
  });
}

function hasSameInput(offer: Offer, input: OfferInput): boolean {
  return hashKey([offerInputSchema.parse(offer)]) === hashKey([offerInputSchema.parse(input)]);
}

export function usePublishOfferMutation(): UseMutationResult<Offer, Error, NewOffer> {
  return useOfferMutation(async (api, newOffer) => {
    const offer = await api.post<Offer>('/offers', newOffer);
    // After a lost response, the server returns the offer of the first request, without the edits made since.
    return hasSameInput(offer, newOffer) ? offer : api.put<Offer>(`/offers/${offer.id}`, newOffer);
  });
}

export function useEditOfferMutation(offerId: string): UseMutationResult<Offer, Error, OfferInput> {
  return useOfferMutation((api, input) => api.put<Offer>(`/offers/${offerId}`, input));
}

export function useOfferActionMutation(offerId: string): UseMutationResult<Offer, Error, 'close' | 'reopen'> {
  return useOfferMutation((api, action) => api.post<Offer>(`/offers/${offerId}/${action}`));
}
