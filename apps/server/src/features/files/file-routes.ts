import { create as createContentDisposition } from 'content-disposition';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { verifyDownloadToken } from './download-links.ts';
import { openStoredFile } from './open-stored-file.ts';

export function registerFileRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/files/:token', {
    config: { access: 'public' },
    schema: { params: z.object({ token: z.string() }) },
    handler: async (request, reply) => {
      const { fileKey, fileName, mimeType } = verifyDownloadToken(dependencies, request.params.token);
      // Deleting a record ends its links at once, before the worker has deleted the file.
      await dependencies.database
        .selectFrom('fileReferences')
        .select('fileKey')
        .where('fileKey', '=', fileKey)
        .limit(1)
        .executeTakeFirstOrThrow(() => createNotFoundError('file', fileKey));

      const content = await openStoredFile(dependencies.fileStore, fileKey);
      return reply
        .type(mimeType)
        .header('content-disposition', createContentDisposition(fileName))
        .header('cache-control', 'private, no-store')
        .header('x-content-type-options', 'nosniff')
        .send(content);
    },
  });
}
