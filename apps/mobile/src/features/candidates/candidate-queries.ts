import type { Candidate } from '@fach/domain/candidates/candidate-schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

export function useCandidateQuery(candidateId: string): UseQueryResult<Candidate> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['candidates', 'detail', candidateId],
    queryFn: () => api.get<Candidate>(`/candidates/${candidateId}`),
  });
}
