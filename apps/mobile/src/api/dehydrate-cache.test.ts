import { QueryClient } from '@tanstack/react-query';
import { dehydrateCache } from './dehydrate-cache.ts';

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

it('drops the least recently updated queries past the size limit', () => {
  const queryClient = createQueryClient();
  for (const updatedAt of [1, 2, 3]) {
    queryClient.setQueryData([updatedAt], 'a'.repeat(250_000), { updatedAt });
  }

  const { queries } = dehydrateCache(queryClient);

  expect(queries.map((query) => query.queryKey)).toEqual([[3], [2]]);
});

it('keeps the first three pages of a list', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['offers'], { pages: ['a', 'b', 'c', 'd'], pageParams: [0, 1, 2, 3] });

  const { queries } = dehydrateCache(queryClient);

  expect(queries[0].state.data).toEqual({ pages: ['a', 'b', 'c'], pageParams: [0, 1, 2] });
});

it('keeps the data of a query whose refresh failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['profile'], 'cached');
  await queryClient.prefetchQuery({ queryKey: ['profile'], queryFn: () => Promise.reject(new Error('status 503')) });

  const { queries } = dehydrateCache(queryClient);

  expect(queries[0].state).toMatchObject({ data: 'cached', status: 'success', error: null });
});
