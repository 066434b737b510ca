import type { Candidate, CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type InfiniteData, type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateListItem } from '../../api/query-cache.ts';
import { type PagedQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';
import { getCandidateQueryKey } from '../candidates/candidate-queries.ts';

const SAVED_LIST_PATH = '/saved-candidates';
const SAVED_LIST_FILTER = { queryKey: ['candidates', 'list', SAVED_LIST_PATH] };

type SavedState = Pick<Candidate, 'id' | 'isSaved'>;

export function useSavedCandidatesQuery(): PagedQuery<CandidateListItem> {
  return usePagedQuery('candidates', SAVED_LIST_PATH);
}

function cacheSavedState(queryClient: QueryClient, { id, isSaved }: SavedState): void {
  updateListItem(queryClient, 'candidates', id, { isSaved });
  queryClient.setQueryData<Candidate>(getCandidateQueryKey(id), (candidate) => candidate && { ...candidate, isSaved });
}

/** A list that holds the candidate is already current, and a refresh would drop or move the row that offers Undo. */
function invalidateSavedList(queryClient: QueryClient, candidateId: string): void {
  const isListed = queryClient
    .getQueriesData<InfiniteData<Page<CandidateListItem>>>(SAVED_LIST_FILTER)
    .flatMap(([, data]) => data?.pages ?? [])
    .some((page) => page.items.some((item) => item.id === candidateId));
  void queryClient.invalidateQueries({ ...SAVED_LIST_FILTER, refetchType: isListed ? 'none' : 'active' });
}

/** Shows the new state at once, and restores the previous one if the request fails. */
export function useSaveCandidateMutation(): UseMutationResult<undefined, Error, SavedState> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  return useMutation({
    // Mutations of one scope run in order, so a quick Undo cannot overtake its removal.
    scope: { id: SAVED_LIST_PATH },
    mutationFn: ({ id, isSaved }) =>
      isSaved ? api.put(`${SAVED_LIST_PATH}/${id}`) : api.delete(`${SAVED_LIST_PATH}/${id}`),
    onMutate: (savedState) => cacheSavedState(queryClient, savedState),
    onError: (error, { id, isSaved }) => {
      cacheSavedState(queryClient, { id, isSaved: !isSaved });
      showError(error);
    },
    onSettled: (_result, _error, { id }) => invalidateSavedList(queryClient, id),
  });
}
