import type { DownloadLink } from '@fach/domain/files/file-schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useShowError } from '../../api/use-show-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { useServices } from '../../services/services.ts';
import { useFileTransfers } from './use-file-transfers.ts';

/** Opens the file of the resource at the given API path. A failure is shown as a toast. */
export function useOpenFileMutation(): UseMutationResult<void, Error, string> {
  const { deviceFiles } = useDependencies();
  const { api } = useServices();
  const { downloadFile } = useFileTransfers();
  const showError = useShowError();
  return useMutation({
    mutationFn: async (resourcePath) => {
      const link = await api.post<DownloadLink>(`${resourcePath}/download-link`);
      await deviceFiles.openFile(await downloadFile(link), link.mimeType);
    },
    onError: (error) => showError(error),
  });
}
