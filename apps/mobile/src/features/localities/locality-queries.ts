import type { Locality } from '@fach/domain/localities/locality-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';
import type { ResourceQueryKey } from '../../api/query-cache.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

export function useLocalitySuggestionsQuery(searchText: string): UseQueryResult<Page<Locality>> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['localities', 'list', searchText],
    queryFn: () => api.get<Page<Locality>>('/localities', { searchText }),
    placeholderData: keepPreviousData,
    // Suggestions would otherwise fill the persisted cache.
    gcTime: 0,
  });
}

export function getLocalityQueryKey(localityId: number | null): ResourceQueryKey {
  return ['localities', 'detail', localityId];
}

export function useLocalityQuery(localityId: number | null): UseQueryResult<Locality> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: getLocalityQueryKey(localityId),
    queryFn: localityId === null ? skipToken : () => api.get<Locality>(`/localities/${localityId}`),
    staleTime: Infinity,
  });
}
