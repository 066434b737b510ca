import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { invalidateResources } from '../../api/query-cache.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';
import { useFileTransfers } from '../files/use-file-transfers.ts';

const LOGO_PATH = '/me/company-logo';

/** Takes the URI of the new logo, or `null` to remove the current one. */
export function useSetLogoMutation(): UseMutationResult<unknown, Error, string | null> {
  const { api, queryClient } = useServices();
  const { uploadFile } = useFileTransfers();
  const showError = useShowError();
  return useMutation({
    mutationFn: (fileUri) =>
      fileUri === null ? api.delete(LOGO_PATH) : uploadFile(LOGO_PATH, { method: 'PUT', fileUri }),
    onError: (error) => showError(error),
    onSettled: () => invalidateResources(queryClient, 'companies', 'offers'),
  });
}
