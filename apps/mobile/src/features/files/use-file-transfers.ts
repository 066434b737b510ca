import { NetworkError, parseApiError } from '../../api/api-errors.ts';
import { UploadCancelledError } from '../../api/upload-cancelled-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import type { UploadRequest } from '../../ports/device-files.ts';
import { useServices } from '../../services/services.ts';

/** Enough for an account's export over a slow connection. */
const DOWNLOAD_TIMEOUT_MS = 15 * 60 * 1000;

interface DownloadRequest {
  url: string;
  fileName: string;
  headers?: Record<string, string>;
}

interface FileTransfers {
  uploadFile: <Result>(path: string, request: Omit<UploadRequest, 'url' | 'headers'>) => Promise<Result>;
  /** Resolves to the URI of the downloaded file. */
  downloadFile: (request: DownloadRequest) => Promise<string>;
}

function throwNetworkError(cause: unknown): never {
  throw new NetworkError('the download did not complete', { cause });
}

/** Transfers that fail with the errors of the API client, which `getErrorMessage` translates. */
export function useFileTransfers(): FileTransfers {
  const { deviceFiles, fetch } = useDependencies();
  const { api } = useServices();

  function uploadFile<Result>(path: string, request: Omit<UploadRequest, 'url' | 'headers'>): Promise<Result> {
    return api
      .sendRequest<Result>(path, (url, headers) => deviceFiles.uploadFile({ ...request, url, headers }))
      .catch((error: unknown) => {
        throw request.signal?.aborted ? new UploadCancelledError(`the upload to ${path} was cancelled`) : error;
      });
  }

  // The download function of expo-file-system discards the body of an error response, which names the cause.
  async function downloadFile({ url, fileName, headers }: DownloadRequest): Promise<string> {
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    const response = await fetch(url, { method: 'GET', headers, signal }).catch(throwNetworkError);
    if (!response.ok) {
      throw parseApiError(response.status, await response.text().catch(throwNetworkError));
    }
    return deviceFiles.saveResponse(response, fileName).catch(throwNetworkError);
  }

  return { uploadFile, downloadFile };
}
