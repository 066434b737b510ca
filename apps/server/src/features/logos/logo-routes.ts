import { companyProfileSchema } from '@fach/domain/companies/company-schemas';
import { idSchema } from '@fach/domain/ids/id-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { getCompanyProfile } from '../companies/company-queries.ts';
import { openStoredFile } from '../files/open-stored-file.ts';
import { MULTIPART_CONTENT_TYPES, registerUploadRoutes, uploadPathSchema } from '../files/upload-routes.ts';
import { setLogoKey } from './set-logo-key.ts';
import { uploadLogo } from './upload-logo.ts';

export function registerLogoRoutes(server: ApiServer, dependencies: Dependencies): void {
  const { database, fileStore } = dependencies;

  registerUploadRoutes(server, (uploadServer) => {
    uploadServer.put('/me/company-logo', {
      config: { access: 'company' },
      schema: {
        consumes: MULTIPART_CONTENT_TYPES,
        body: z.object({ file: uploadPathSchema }),
        response: { 200: companyProfileSchema },
      },
      handler: async (request) => {
        const companyId = getUser(request).id;
        await uploadLogo(dependencies, companyId, request.body.file);
        return getCompanyProfile(dependencies, companyId);
      },
    });
  });

  server.delete('/me/company-logo', {
    config: { access: 'company' },
    handler: async (request, reply) => {
      await database.transaction().execute((transaction) => setLogoKey(transaction, getUser(request).id, null));
      return reply.code(204).send();
    },
  });

  server.get('/logos/:logoKey', {
    config: { access: 'public' },
    schema: { params: z.object({ logoKey: idSchema }) },
    handler: async (request, reply) => {
      const { logoKey } = request.params;
      // Private files share the store, so only a key that a company profile holds is public.
      await database
        .selectFrom('companyProfiles')
        .select('logoKey')
        .where('logoKey', '=', logoKey)
        .executeTakeFirstOrThrow(() => createNotFoundError('logo', logoKey));

      const content = await openStoredFile(fileStore, logoKey);
      return reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable').send(content);
    },
  });
}
