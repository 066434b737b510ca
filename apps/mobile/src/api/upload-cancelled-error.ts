/** The user cancelled an upload. The server may have received the whole file already. */
export class UploadCancelledError extends Error {}
