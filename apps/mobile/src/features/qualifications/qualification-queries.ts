import type { Page } from '@fach/domain/pagination/page-schemas';
import type { Qualification, QualificationInput } from '@fach/domain/qualifications/qualification-schemas';
import { type QueryClient, useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { invalidateResources } from '../../api/query-cache.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

const QUALIFICATIONS_PATH = '/me/qualifications';
const QUALIFICATIONS_QUERY_KEY = ['qualifications', 'detail'] as const;

export function useQualificationsQuery(): UseQueryResult<Page<Qualification>> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: QUALIFICATIONS_QUERY_KEY,
    queryFn: () => api.get<Page<Qualification>>(QUALIFICATIONS_PATH),
  });
}

/** The form reads its initial values from this cache, so the cache must not wait for a refresh. */
function replaceCachedQualification(queryClient: QueryClient, code: string, replacements: Qualification[]): void {
  queryClient.setQueryData<Page<Qualification>>(
    QUALIFICATIONS_QUERY_KEY,
    (page) => page && { ...page, items: [...page.items.filter((item) => item.code !== code), ...replacements] },
  );
  invalidateResources(queryClient, 'qualifications', 'offers', 'cv');
}

export function useSaveQualificationMutation(
  code: string,
): UseMutationResult<Qualification, Error, QualificationInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => api.put<Qualification>(`${QUALIFICATIONS_PATH}/${code}`, input),
    onSuccess: (qualification) => replaceCachedQualification(queryClient, code, [qualification]),
  });
}

export function useDeleteQualificationMutation(code: string): UseMutationResult<undefined, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.delete(`${QUALIFICATIONS_PATH}/${code}`),
    onSuccess: () => replaceCachedQualification(queryClient, code, []),
  });
}
