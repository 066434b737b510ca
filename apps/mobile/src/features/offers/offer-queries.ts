import {
  type CloseOptions,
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
import { hasErrorCode } from '../../api/api-errors.ts';
import { findListItem, invalidateResources } from '../../api/query-cache.ts';
import { type PagedQuery, useApiQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

export type PartialOffer = OfferSummary & Partial<Offer>;

/** `summary` comes from a cached list until the offer itself has loaded. */
export function useOfferQuery(offerId: string): { query: UseQueryResult<Offer>; summary: PartialOffer | undefined } {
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

export function useCompanyOffersQuery(companyId: string): PagedQuery<OfferSummary> {
  return usePagedQuery('offers', '/offers', { companyId });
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
    onError: (error) => {
      // The offer has expired or was removed since the screen loaded it.
      if (hasErrorCode(error, 'offer_closed')) invalidateResources(queryClient, 'offers');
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

export function useCloseOfferMutation(offerId: string): UseMutationResult<Offer, Error, CloseOptions> {
  return useOfferMutation((api, options) => api.post<Offer>(`/offers/${offerId}/close`, options));
}

export function useOfferActionMutation(offerId: string): UseMutationResult<Offer, Error, 'reopen' | 'extend'> {
  return useOfferMutation((api, action) => api.post<Offer>(`/offers/${offerId}/${action}`));
}
