import { NetworkError } from '../../api/api-errors.ts';
import { UploadCancelledError } from '../../api/upload-cancelled-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import type { DownloadRequest, UploadRequest } from '../../ports/device-files.ts';
import { useServices } from '../../services/services.ts';

interface FileTransfers {
  uploadFile: <Result>(path: string, request: Omit<UploadRequest, 'url' | 'headers'>) => Promise<Result>;
  /** Resolves to the URI of the downloaded file. */
  downloadFile: (request: DownloadRequest) => Promise<string>;
}

/** Transfers that fail with the errors of the API client, which `getErrorMessage` translates. */
export function useFileTransfers(): FileTransfers {
  const { deviceFiles } = useDependencies();
  const { api } = useServices();

  function uploadFile<Result>(path: string, request: Omit<UploadRequest, 'url' | 'headers'>): Promise<Result> {
    return api
      .sendRequest<Result>(path, (url, headers) => deviceFiles.uploadFile({ ...request, url, headers }))
      .catch((error: unknown) => {
        throw request.signal?.aborted ? new UploadCancelledError(`the upload to ${path} was cancelled`) : error;
      });
  }

  function downloadFile(request: DownloadRequest): Promise<string> {
    return deviceFiles.downloadFile(request).catch((cause: unknown) => {
      throw new NetworkError('the download did not complete', { cause });
    });
  }

  return { uploadFile, downloadFile };
}
