import type { Page } from '@fach/domain/pagination/page-schemas';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

/** The first element of a query key names the resource, so that one feature can invalidate another's queries. */
export type ResourceName =
  | 'account'
  | 'applications'
  | 'blocks'
  | 'candidates'
  | 'companies'
  | 'cv'
  | 'documents'
  | 'entries'
  | 'invitations'
  | 'jobAlerts'
  | 'localities'
  | 'messages'
  | 'notifications'
  | 'offers'
  | 'profile'
  | 'profileViews'
  | 'qualifications';

export type ResourceQueryKey = readonly [ResourceName, 'list' | 'detail', ...unknown[]];

/** Marks the resources as stale and refreshes the visible ones in the background. */
export function invalidateResources(queryClient: QueryClient, ...resourceNames: ResourceName[]): void {
  for (const resourceName of resourceNames) {
    void queryClient.invalidateQueries({ queryKey: [resourceName] });
  }
}

/** Returns what a cached list holds of an item, for a detail screen whose own request is pending. */
export function findListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  resourceName: ResourceName,
  id: Item['id'],
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [resourceName, 'list'] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

/** Merges `update` into the item in every cached list. Other items keep their identity and do not render again. */
export function updateListItem(queryClient: QueryClient, resourceName: ResourceName, id: string, update: object): void {
  function updatePage(page: Page<{ id: string }>): Page<{ id: string }> {
    return { ...page, items: page.items.map((item) => (item.id === id ? { ...item, ...update } : item)) };
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey: [resourceName, 'list'] })) {
    const data = query.state.data as InfiniteData<Page<{ id: string }>> | undefined;
    // setQueryData would mark the list as fresh, which cancels a pending invalidation.
    if (data) query.setState({ data: { ...data, pages: data.pages.map(updatePage) } });
  }
}
