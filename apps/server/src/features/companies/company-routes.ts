import { companyProfileInputSchema, companyProfileSchema, companySchema } from '@fach/domain/companies/company-schemas';
import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { getCompany, getCompanyProfile } from './company-queries.ts';
import { saveCompanyProfile } from './save-company-profile.ts';

export function registerCompanyRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/companies/:id', {
    config: { access: 'optional' },
    schema: { params: idParamsSchema, response: { 200: companySchema } },
    handler: (request) => getCompany(dependencies, request.user, request.params.id),
  });

  server.get('/me/company-profile', {
    config: { access: 'company' },
    schema: { response: { 200: companyProfileSchema } },
    handler: (request) => getCompanyProfile(dependencies, getUser(request).id),
  });

  server.put('/me/company-profile', {
    config: { access: 'company' },
    schema: { body: companyProfileInputSchema, response: { 200: companyProfileSchema } },
    handler: async (request) => {
      const companyId = getUser(request).id;
      await saveCompanyProfile(dependencies.database, companyId, request.body);
      return getCompanyProfile(dependencies, companyId);
    },
  });
}
