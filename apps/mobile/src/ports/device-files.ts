export interface UploadRequest {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart part `file`, after `fields`. */
  fileUri: string;
  fields?: Record<string, string>;
  signal?: AbortSignal;
  /** `sentFraction` is between 0 and 1. */
  onProgress?: (sentFraction: number) => void;
}

export interface DeviceFiles {
  /** Resolves for every HTTP status. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  /** Writes the body of `response` to a cached file, and resolves to its URI. */
  saveResponse: (response: Response, fileName: string) => Promise<string>;
  /** Prints on A4, and resolves to the URI of a cached file. */
  printPdf: (html: string, fileName: string) => Promise<string>;
  openFile: (fileUri: string, mimeType: string) => Promise<void>;
  /** Opens the system share sheet. Also resolves when the user cancels. */
  shareFile: (fileUri: string, mimeType: string) => Promise<void>;
  /** Deletes every downloaded and printed file. */
  deleteCachedFiles: () => void;
}
