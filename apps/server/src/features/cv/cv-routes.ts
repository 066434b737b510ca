import { cvUploadFieldsSchema } from '@fach/domain/cv/cv-file-schemas';
import { ownCvSchema } from '@fach/domain/cv/cv-schemas';
import { downloadLinkSchema } from '@fach/domain/files/file-schemas';
import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { MULTIPART_CONTENT_TYPES, registerUploadRoutes, uploadPathSchema } from '../files/upload-routes.ts';
import { createAttachedCvLink, createCvLink } from './cv-links.ts';
import { deleteCv } from './delete-cv.ts';
import { getOwnCv } from './get-own-cv.ts';
import { uploadCv } from './upload-cv.ts';

export function registerCvRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/me/cv', {
    config: { access: 'tradesperson' },
    schema: { response: { 200: ownCvSchema } },
    handler: (request) => getOwnCv(dependencies, getUser(request).id),
  });

  registerUploadRoutes(server, (uploadServer) => {
    uploadServer.put('/me/cv', {
      config: { access: 'tradesperson' },
      schema: {
        consumes: MULTIPART_CONTENT_TYPES,
        body: cvUploadFieldsSchema.extend({ file: uploadPathSchema }),
        response: { 200: ownCvSchema },
      },
      handler: async (request) => {
        const userId = getUser(request).id;
        const { file: uploadPath, ...fields } = request.body;
        await uploadCv(dependencies, userId, uploadPath, fields);
        return getOwnCv(dependencies, userId);
      },
    });
  });

  server.delete('/me/cv', {
    config: { access: 'tradesperson' },
    handler: async (request, reply) => {
      await dependencies.database.transaction().execute((transaction) => deleteCv(transaction, getUser(request).id));
      return reply.code(204).send();
    },
  });

  server.post('/me/cv/download-link', {
    config: { access: 'tradesperson' },
    schema: { response: { 200: downloadLinkSchema } },
    handler: (request) => createCvLink(dependencies, getUser(request), getUser(request).id),
  });

  server.post('/candidates/:id/cv/download-link', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, response: { 200: downloadLinkSchema } },
    handler: (request) => createCvLink(dependencies, getUser(request), request.params.id),
  });

  server.post('/applications/:id/cv/download-link', {
    config: { access: 'authenticated' },
    schema: { params: idParamsSchema, response: { 200: downloadLinkSchema } },
    handler: (request) => createAttachedCvLink(dependencies, getUser(request), request.params.id),
  });
}
