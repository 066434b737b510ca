import {
  documentSchema,
  documentUpdateSchema,
  documentUploadFieldsSchema,
} from '@fach/domain/documents/document-schemas';
import { downloadLinkSchema } from '@fach/domain/files/file-schemas';
import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { MULTIPART_CONTENT_TYPES, registerUploadRoutes, uploadPathSchema } from '../files/upload-routes.ts';
import { createDocumentLink } from './create-document-link.ts';
import { deleteDocument } from './delete-document.ts';
import { getOwnDocument, listOwnDocuments } from './document-queries.ts';
import { updateDocument } from './update-document.ts';
import { uploadDocument } from './upload-document.ts';

export function registerDocumentRoutes(server: ApiServer, dependencies: Dependencies): void {
  registerUploadRoutes(server, (uploadServer) => {
    uploadServer.post('/documents/upload', {
      config: { access: 'tradesperson' },
      schema: {
        consumes: MULTIPART_CONTENT_TYPES,
        body: documentUploadFieldsSchema.extend({ file: uploadPathSchema }),
        response: { 201: documentSchema },
      },
      handler: async (request, reply) => {
        const userId = getUser(request).id;
        const { file: uploadPath, ...fields } = request.body;
        const documentId = await uploadDocument(dependencies, userId, uploadPath, fields);
        return reply.code(201).send(await getOwnDocument(dependencies, userId, documentId));
      },
    });
  });

  server.get('/documents', {
    config: { access: 'tradesperson' },
    schema: { response: { 200: createPageSchema(documentSchema) } },
    handler: async (request) => ({
      items: await listOwnDocuments(dependencies, getUser(request).id),
      nextCursor: null,
    }),
  });

  server.patch('/documents/:id', {
    config: { access: 'tradesperson' },
    schema: { params: idParamsSchema, body: documentUpdateSchema, response: { 200: documentSchema } },
    handler: async (request) => {
      const userId = getUser(request).id;
      await updateDocument(dependencies.database, userId, request.params.id, request.body);
      return getOwnDocument(dependencies, userId, request.params.id);
    },
  });

  server.delete('/documents/:id', {
    config: { access: 'tradesperson' },
    schema: { params: idParamsSchema },
    handler: async (request, reply) => {
      await deleteDocument(dependencies.database, getUser(request).id, request.params.id);
      return reply.code(204).send();
    },
  });

  server.post('/documents/:id/download-link', {
    config: { access: 'authenticated' },
    schema: { params: idParamsSchema, response: { 200: downloadLinkSchema } },
    handler: (request) => createDocumentLink(dependencies, getUser(request), request.params.id),
  });
}
