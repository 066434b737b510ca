import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import { jobAlertSchema, jobAlertUpdateSchema, newJobAlertSchema } from '@fach/domain/job-alerts/job-alert-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { deleteJobAlert, listJobAlerts } from './job-alert-queries.ts';
import { createJobAlert, updateJobAlert } from './save-job-alert.ts';

export function registerJobAlertRoutes(server: ApiServer, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.get('/job-alerts', {
    config: { access: 'tradesperson' },
    schema: { response: { 200: createPageSchema(jobAlertSchema) } },
    handler: async (request) => ({ items: await listJobAlerts(database, getUser(request).id), nextCursor: null }),
  });

  server.post('/job-alerts', {
    config: { access: 'tradesperson' },
    schema: { body: newJobAlertSchema, response: { 201: jobAlertSchema } },
    handler: async (request, reply) =>
      reply.code(201).send(await createJobAlert(dependencies, getUser(request).id, request.body)),
  });

  server.patch('/job-alerts/:id', {
    config: { access: 'tradesperson' },
    schema: { params: idParamsSchema, body: jobAlertUpdateSchema, response: { 200: jobAlertSchema } },
    handler: (request) => updateJobAlert(database, getUser(request).id, request.params.id, request.body),
  });

  server.delete('/job-alerts/:id', {
    config: { access: 'tradesperson' },
    schema: { params: idParamsSchema },
    handler: async (request, reply) => {
      await deleteJobAlert(database, getUser(request).id, request.params.id);
      return reply.code(204).send();
    },
  });
}
