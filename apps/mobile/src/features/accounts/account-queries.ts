import type { User, UserUpdate } from '@fach/domain/accounts/account-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../sign-in/use-session.ts';

const USER_QUERY_KEY = ['account', 'detail', 'user'] as const;

/** The session's copy of the user lacks changes that were made on another device. */
export function useUserQuery(): UseQueryResult<User> {
  const { api } = useServices();
  const sessionUser = useSession()?.user;
  return useApiQuery({ queryKey: USER_QUERY_KEY, queryFn: () => api.get<User>('/me'), placeholderData: sessionUser });
}

export function useUpdateUserMutation(): UseMutationResult<User, Error, UserUpdate> {
  const { api, queryClient } = useServices();
  return useMutation<User, Error, UserUpdate>({
    mutationFn: (update) => api.patch<User>('/me', update),
    // Mutations of one scope run in sequence, so the last choice wins.
    scope: { id: 'account' },
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
      queryClient.setQueryData(USER_QUERY_KEY, user);
    },
    onError: useShowError(),
  });
}
