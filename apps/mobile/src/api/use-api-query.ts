import type { Page } from '@fach/domain/pagination/page-schemas';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '../services/services.ts';
import type { QueryParameters } from './api-client.ts';
import type { ResourceName, ResourceQueryKey } from './query-cache.ts';

// Both hooks subscribe only while their screen is focused: a covered screen sends no request,
// and refreshes its stale data when the user returns to it.

export function useApiQuery<Data>(options: UseQueryOptions<Data, Error, Data, ResourceQueryKey>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>(
  resourceName: ResourceName,
  path: string,
  parameters: QueryParameters = {},
  options: { staleTime?: number; refetchInterval?: number | false } = {},
): PagedQuery<Item> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...options,
    queryKey: [resourceName, 'list', path, parameters],
    queryFn: ({ pageParam }) => api.get<Page<Item>>(path, { ...parameters, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    subscribed: useIsFocused(),
  });
}
