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

export function useSavedCandidatesQuery(): PagedQuery<CandidateListItem> {
  return usePagedQuery('candidates', SAVED_LIST_PATH);
}

function updateCachedCandidate(queryClient: QueryClient, candidateId: string, isSaved: boolean): void {
  updateListItem(queryClient, 'candidates', candidateId, { isSaved });
  queryClient.setQueryData<Candidate>(
    getCandidateQueryKey(candidateId),
    (candidate) => candidate && { ...candidate, isSaved },
  );
}

/** A list that holds the candidate is already current, and a refresh would drop or move the row that offers Undo. */
function invalidateSavedList(queryClient: QueryClient, candidateId: string): void {
  const isListed = queryClient
    .getQueriesData<InfiniteData<Page<CandidateListItem>>>(SAVED_LIST_FILTER)
    .flatMap(([, data]) => data?.pages ?? [])
    .some((page) => page.items.some((item) => item.id === candidateId));
  void queryClient.invalidateQueries({ ...SAVED_LIST_FILTER, refetchType: isListed ? 'none' : 'active' });
}

/** The mutation's input is the new value of `isSaved`. It shows at once, and is rolled back if the request fails. */
export function useSaveCandidateMutation(candidateId: string): UseMutationResult<undefined, Error, boolean> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  const path = `${SAVED_LIST_PATH}/${candidateId}`;
  return useMutation({
    mutationKey: [path],
    // Requests in one scope run in order, so a quick Undo cannot overtake its removal.
    scope: { id: path },
    mutationFn: (isSaved) => (isSaved ? api.put(path) : api.delete(path)),
    onMutate: (isSaved) => updateCachedCandidate(queryClient, candidateId, isSaved),
    onError: (error) => showError(error),
    onSettled: async (_result, error, isSaved) => {
      // The response to a list request that started earlier can predate the change.
      await queryClient.cancelQueries(SAVED_LIST_FILTER);
      const isLastMutation = queryClient.isMutating({ mutationKey: [path] }) === 1;
      if (isLastMutation) {
        updateCachedCandidate(queryClient, candidateId, error ? !isSaved : isSaved);
        invalidateSavedList(queryClient, candidateId);
      }
    },
  });
}
