import { createFakeErrorReporter } from '@fach/fakes/phone/fake-error-reporter';
import { MutationObserver } from '@tanstack/react-query';
import { ApiError, NetworkError } from './api-errors.ts';
import { createQueryClient } from './create-query-client.ts';

const NOT_FOUND_ERROR = new ApiError({ status: 404, title: 'Not Found', detail: '', code: 'not_found' });

async function listReportsOfFailedMutation(error) {
  const errorReporter = createFakeErrorReporter();
  const queryClient = createQueryClient(errorReporter, jest.fn());
  const mutation = new MutationObserver(queryClient, { mutationFn: () => Promise.reject(error) });
  await Promise.allSettled([mutation.mutate()]);
  return errorReporter.reports;
}

it('reports an unexpected error of a mutation', async () => {
  const error = new Error('printing failed');

  expect(await listReportsOfFailedMutation(error)).toMatchObject([{ error }]);
});

it.each([
  ['an error response', NOT_FOUND_ERROR],
  ['a timeout', new NetworkError('timeout')],
])('does not report %s', async (_description, error) => {
  expect(await listReportsOfFailedMutation(error)).toEqual([]);
});

it('removes cached data when its refresh returns 404', async () => {
  const queryClient = createQueryClient(createFakeErrorReporter(), jest.fn());
  const options = { queryKey: ['candidates'], gcTime: Infinity, staleTime: 0 };
  await queryClient.prefetchQuery({ ...options, queryFn: () => 'cached' });

  await queryClient.prefetchQuery({ ...options, queryFn: () => Promise.reject(NOT_FOUND_ERROR) });

  expect(queryClient.getQueryData(options.queryKey)).toBeUndefined();
});
