import type { RoleChoice, User } from '@fach/domain/accounts/account-schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/api-errors.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';

export function useChooseRoleMutation(): UseMutationResult<User, Error, RoleChoice> {
  const { api, sessionStore } = useServices();
  return useMutation<User, Error, RoleChoice>({
    mutationFn: (choice) =>
      api.put<User>('/me/role', choice).catch((error: unknown) => {
        // An earlier request, whose response was lost, has set the role.
        if (hasErrorCode(error, 'role_already_set')) return api.get<User>('/me');
        throw error;
      }),
    onSuccess: sessionStore.updateUser,
    onError: useShowError(),
  });
}
