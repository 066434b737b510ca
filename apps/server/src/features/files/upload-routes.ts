import { withErrorCode } from '@fach/domain/errors/field-errors';
import { MAX_FILE_BYTES } from '@fach/domain/files/file-schemas';
import fastifyMultipart, { type MultipartFields } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../http/api-error.ts';
import type { ApiServer } from '../../http/api-server.ts';

const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 2048 };

// At level `trace`, @fastify/multipart logs `busboyOptions`, whose headers contain the session token.
const LOG_SERIALIZERS = { busboyOptions: (): string => '[redacted]' };

/** The `consumes` of an upload route's schema. */
export const MULTIPART_CONTENT_TYPES = ['multipart/form-data'];

/** The `file` part of an upload, as the path of a temporary copy that is deleted after the response. */
export const uploadPathSchema = z
  .custom<string>((uploadPath) => uploadPath !== null, withErrorCode('required'))
  .meta({ type: 'string', format: 'binary' });

function toUploadError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
    return new ApiError('file_too_large', `the file exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`, {
      limit: MAX_FILE_BYTES,
    });
  }
  if (error instanceof Error && 'syscall' in error) {
    return new ApiError('storage_unavailable', 'writing the temporary file failed', { cause: error });
  }
  return new ApiError('validation_failed', `the multipart body is invalid: ${String(error)}`);
}

async function readMultipartBody(request: FastifyRequest): Promise<void> {
  const { files, values } = await request.saveRequestFiles().catch((error: unknown) => {
    // The parser has stopped reading, and some clients read the response only after sending the whole body.
    request.raw.resume();
    throw toUploadError(error, request);
  });
  const fields: Record<string, unknown> = {};
  for (const part of Object.values(values as MultipartFields).flat()) {
    if (part?.type === 'field' && part.value !== '') {
      fields[part.fieldname] = part.value;
    }
  }
  // `file` is always overwritten, so a text field of that name cannot supply a path.
  request.body = { ...fields, file: files.find((part) => part.fieldname === 'file')?.filepath ?? null };
}

/** Gives the routes that `registerRoutes` adds a multipart body: its text fields, and `file`. */
export function registerUploadRoutes(server: ApiServer, registerRoutes: (uploadServer: ApiServer) => void): void {
  server.register(
    async (uploadServer: ApiServer) => {
      await uploadServer.register(fastifyMultipart, { limits: MULTIPART_LIMITS });
      uploadServer.addHook('preValidation', readMultipartBody);
      registerRoutes(uploadServer);
    },
    { logSerializers: LOG_SERIALIZERS },
  );
}
