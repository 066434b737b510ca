import type { Candidate, CandidateSummary } from '@fach/domain/candidates/candidate-schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { findListItem, type ResourceQueryKey } from '../../api/query-cache.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

export function getCandidateQueryKey(candidateId: string): ResourceQueryKey {
  return ['candidates', 'detail', candidateId];
}

/** `summary` comes from a cached list until the candidate has loaded. */
export function useCandidateQuery(candidateId: string): {
  query: UseQueryResult<Candidate>;
  summary: CandidateSummary | undefined;
} {
  const { api, queryClient } = useServices();
  const query = useApiQuery({
    queryKey: getCandidateQueryKey(candidateId),
    queryFn: () => api.get<Candidate>(`/candidates/${candidateId}`),
  });
  const summary = query.isPending ? findListItem<CandidateSummary>(queryClient, 'candidates', candidateId) : query.data;
  return { query, summary };
}
