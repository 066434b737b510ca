import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';

interface BlockChange {
  userId: string;
  isBlocked: boolean;
}

export function useBlockMutation(onSuccess: () => void): UseMutationResult<undefined, Error, BlockChange> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  return useMutation({
    mutationFn: ({ userId, isBlocked }) => (isBlocked ? api.put(`/blocks/${userId}`) : api.delete(`/blocks/${userId}`)),
    onSuccess: () => {
      onSuccess();
      // A block affects nearly every resource.
      void queryClient.invalidateQueries();
    },
    onError: (error) => showError(error),
  });
}
