import type { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import type { S3Config } from '../config.ts';
import type { FileStore, StoredFile } from '../ports/file-store.ts';

/** Limits the time until the response headers arrive. */
const REQUEST_TIMEOUT_MS = 4000;
/** Extends that timeout for an upload, by its size. */
const MIN_UPLOAD_BYTES_PER_MS = 2000;
/** Long, because a download pauses while a phone with a weak connection receives the previous chunks. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/** Each running download holds a socket, and the default of 50 would make further requests wait. */
const MAX_SOCKET_COUNT = 500;

export function createS3FileStore(config: S3Config): FileStore {
  const bucket = config.S3_BUCKET;
  const client = new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    // Not every S3-compatible service supports bucket subdomains and trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A stream cannot be sent twice. The user or the job queue retries.
    maxAttempts: 1,
    requestHandler: {
      requestTimeout: REQUEST_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      httpAgent: { maxSockets: MAX_SOCKET_COUNT },
      httpsAgent: { maxSockets: MAX_SOCKET_COUNT },
    },
  });

  return {
    async putFile(fileKey, content, sizeBytes) {
      await client.putObject(
        { Bucket: bucket, Key: fileKey, Body: content, ContentLength: sizeBytes },
        { requestTimeout: REQUEST_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_UPLOAD_BYTES_PER_MS) },
      );
    },

    async getFile(fileKey) {
      try {
        const response = await client.getObject({ Bucket: bucket, Key: fileKey });
        // The SDK's type also covers browsers; in Node the body is a Readable.
        return response.Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async deleteFile(fileKey) {
      await client.deleteObject({ Bucket: bucket, Key: fileKey });
    },

    async *listFiles(): AsyncIterable<StoredFile> {
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket })) {
        for (const { Key: fileKey, LastModified: modifiedAt } of page.Contents ?? []) {
          if (fileKey && modifiedAt) yield { fileKey, modifiedAt };
        }
      }
    },
  };
}
