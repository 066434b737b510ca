import type { OwnCv } from '@fach/domain/cv/cv-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';

export const CV_PATH = '/me/cv';
export const CV_QUERY_KEY = ['cv', 'detail'] as const;

export function useCvQuery(): UseQueryResult<OwnCv> {
  const { api } = useServices();
  // Many forms change the content, so it is refreshed whenever its screen regains focus.
  return useApiQuery({ queryKey: CV_QUERY_KEY, queryFn: () => api.get<OwnCv>(CV_PATH), staleTime: 0 });
}

export function useDeleteCvMutation(): UseMutationResult<undefined, Error, void> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  return useMutation({
    mutationFn: () => api.delete(CV_PATH),
    onSuccess: () => queryClient.setQueryData<OwnCv>(CV_QUERY_KEY, (cv) => cv && { ...cv, file: null }),
    onError: (error) => showError(error),
  });
}
