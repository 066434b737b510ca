import {
  applicationCountsSchema,
  applicationInputSchema,
  applicationQuerySchema,
  applicationSchema,
  applicationSummarySchema,
  bulkStatusResultSchema,
  bulkStatusUpdateSchema,
  noteInputSchema,
  statusUpdateSchema,
} from '@fach/domain/applications/application-schemas';
import { candidateSchema } from '@fach/domain/candidates/candidate-schemas';
import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { requireOwnOffer } from '../offers/offer-queries.ts';
import { countApplicationsByStatus, listApplications, saveCompanyNote } from './application-queries.ts';
import { changeApplicationStatus, changeApplicationStatuses } from './change-application-status.ts';
import { getApplication } from './get-application.ts';
import { markApplicationOpened } from './mark-application-opened.ts';
import { openApplicant } from './open-applicant.ts';
import { submitApplication } from './submit-application.ts';

const applicationPageSchema = createPageSchema(applicationSummarySchema);

export function registerApplicationRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.post('/applications', {
    config: { access: 'tradesperson' },
    schema: { body: applicationInputSchema, response: { 201: applicationSchema } },
    handler: async (request, reply) => {
      const user = getUser(request);
      const applicationId = await submitApplication(dependencies, user.id, request.body);
      return reply.code(201).send(await getApplication(dependencies, user, applicationId));
    },
  });

  server.get('/applications', {
    config: { access: 'authenticated' },
    schema: { querystring: applicationQuerySchema, response: { 200: applicationPageSchema } },
    handler: (request) => listApplications(dependencies, getUser(request), request.query),
  });

  server.patch('/applications', {
    config: { access: 'company' },
    schema: { body: bulkStatusUpdateSchema, response: { 200: bulkStatusResultSchema } },
    handler: (request) => {
      const { applicationIds, status: toStatus, rejectionReason } = request.body;
      const user = getUser(request);
      return changeApplicationStatuses(dependencies, { applicationIds, user, toStatus, rejectionReason });
    },
  });

  server.get('/offers/:id/applications', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, querystring: applicationQuerySchema, response: { 200: applicationPageSchema } },
    handler: async (request) => {
      const company = getUser(request);
      await requireOwnOffer(dependencies.database, company.id, request.params.id);
      return listApplications(dependencies, company, { ...request.query, offerId: request.params.id });
    },
  });

  server.get('/offers/:id/application-counts', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, response: { 200: applicationCountsSchema } },
    handler: async (request) => {
      await requireOwnOffer(dependencies.database, getUser(request).id, request.params.id);
      return countApplicationsByStatus(dependencies.database, request.params.id);
    },
  });

  server.get('/applications/:id', {
    config: { access: 'authenticated' },
    schema: { params: idParamsSchema, response: { 200: applicationSchema } },
    handler: async (request) => {
      const user = getUser(request);
      await markApplicationOpened(dependencies, user, request.params.id);
      return getApplication(dependencies, user, request.params.id);
    },
  });

  server.get('/applications/:id/candidate', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, response: { 200: candidateSchema } },
    handler: (request) => openApplicant(dependencies, getUser(request).id, request.params.id),
  });

  server.patch('/applications/:id', {
    config: { access: 'authenticated' },
    schema: { params: idParamsSchema, body: statusUpdateSchema, response: { 200: applicationSchema } },
    handler: async (request) => {
      const user = getUser(request);
      const applicationId = request.params.id;
      const { status: toStatus, rejectionReason } = request.body;
      await changeApplicationStatus(dependencies, { applicationId, user, toStatus, rejectionReason });
      return getApplication(dependencies, user, applicationId);
    },
  });

  server.put('/applications/:id/note', {
    config: { access: 'company' },
    schema: { params: idParamsSchema, body: noteInputSchema, response: { 200: applicationSchema } },
    handler: async (request) => {
      const company = getUser(request);
      await saveCompanyNote(dependencies.database, company.id, request.params.id, request.body.text);
      return getApplication(dependencies, company, request.params.id);
    },
  });
}
