import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useShowError } from '../../api/use-show-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { useSession } from '../sign-in/use-session.ts';
import { useFileTransfers } from './use-file-transfers.ts';

interface SharedDownload {
  /** An API path that requires the session's token. */
  path: string;
  fileName: string;
  mimeType: string;
}

/** Downloads a file and opens the share sheet for it. A failure is shown as a toast. */
export function useShareDownloadMutation(): UseMutationResult<void, Error, SharedDownload> {
  const { apiUrl, deviceFiles } = useDependencies();
  const { downloadFile } = useFileTransfers();
  const token = useSession()?.token ?? '';
  const showError = useShowError();
  return useMutation({
    mutationFn: async ({ path, fileName, mimeType }) => {
      const fileUri = await downloadFile({
        url: apiUrl + path,
        fileName,
        headers: { authorization: `Bearer ${token}` },
      });
      await deviceFiles.shareFile(fileUri, mimeType);
    },
    onError: (error) => showError(error),
  });
}
