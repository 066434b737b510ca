import { QueryClient } from '@tanstack/react-query';
import { invalidateResources, updateListItem } from './query-cache.ts';

const LIST_KEY = ['offers', 'list', '/offers'];

function createQueryClientWithList(items) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(LIST_KEY, { pages: [{ items, nextCursor: null }], pageParams: [undefined] });
  return queryClient;
}

it('updates one list item and keeps the identity of the others', () => {
  const otherItem = { id: 'b', isSaved: false };
  const queryClient = createQueryClientWithList([{ id: 'a', isSaved: false }, otherItem]);

  updateListItem(queryClient, 'offers', 'a', { isSaved: true });

  const { items } = queryClient.getQueryData(LIST_KEY).pages[0];
  expect(items[0]).toEqual({ id: 'a', isSaved: true });
  expect(items[1]).toBe(otherItem);
});

it('leaves an invalidated list invalidated when an item is updated', () => {
  const queryClient = createQueryClientWithList([{ id: 'a' }]);
  invalidateResources(queryClient, 'offers');

  updateListItem(queryClient, 'offers', 'a', { isSaved: true });

  expect(queryClient.getQueryState(LIST_KEY).isInvalidated).toBe(true);
});
