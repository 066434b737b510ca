import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../../api/api-client.ts';
import { hasErrorCode, NetworkError } from '../../api/api-errors.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';
import { showToast } from '../../ui/toast.tsx';

function hasSessionEnded(api: ApiClient): Promise<boolean> {
  return api.get('/me').then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'unauthenticated'),
  );
}

async function deleteAccount(api: ApiClient): Promise<void> {
  try {
    await api.delete('/me');
  } catch (error) {
    // A deletion ends the session, which shows whether a request with a lost response was processed.
    const isDeleted = error instanceof NetworkError && (await hasSessionEnded(api));
    if (!isDeleted) throw error;
  }
}

export function useDeleteAccountMutation(): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation();
  const { api, sessionStore } = useServices();
  return useMutation({
    mutationFn: () => deleteAccount(api),
    async onSuccess() {
      await sessionStore.endSession();
      showToast('success', t('accounts.deletion.done'));
    },
    onError: useShowError(),
  });
}
