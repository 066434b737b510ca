import { verificationInputSchema, verificationSchema } from '@fach/domain/verifications/verification-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { requestVerification } from './request-verification.ts';
import { getVerification } from './verification-queries.ts';

export function registerVerificationRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/me/verification', {
    config: { access: 'company' },
    schema: { response: { 200: verificationSchema } },
    handler: (request) => getVerification(dependencies.database, getUser(request).id),
  });

  server.put('/me/verification', {
    config: { access: 'company' },
    schema: { body: verificationInputSchema, response: { 200: verificationSchema } },
    handler: async (request) => {
      const companyId = getUser(request).id;
      await requestVerification(dependencies, companyId, request.body);
      return getVerification(dependencies.database, companyId);
    },
  });
}
