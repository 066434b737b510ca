import { reportInputSchema, reportSchema } from '@fach/domain/reports/report-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getClientAddress } from '../../http/get-client-address.ts';
import { submitReport } from './submit-report.ts';

export function registerReportRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.post('/reports', {
    config: { access: 'optional' },
    schema: { body: reportInputSchema, response: { 201: reportSchema } },
    handler: async (request, reply) => {
      const source = { reporter: request.user, clientAddress: getClientAddress(request) };
      return reply.code(201).send(await submitReport(dependencies, source, request.body));
    },
  });
}
