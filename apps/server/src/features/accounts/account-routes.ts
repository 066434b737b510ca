import { roleChoiceSchema, userSchema, userUpdateSchema } from '@fach/domain/accounts/account-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { registerPages } from '../../pages/register-pages.ts';
import { registerLegalRoutes } from '../legal/legal-routes.ts';
import { registerAccountDeletionRoutes } from './account-deletion-routes.ts';
import { getUserById, updateUser } from './account-queries.ts';
import { chooseRole } from './choose-role.ts';
import { deleteAccount } from './delete-account.ts';
import { exportAccount } from './export-account.ts';

export function registerAccountRoutes(server: ApiServer, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.get('/me', {
    config: { access: 'authenticated' },
    schema: { response: { 200: userSchema } },
    handler: (request) => getUserById(database, getUser(request).id),
  });

  server.patch('/me', {
    config: { access: 'authenticated' },
    schema: { body: userUpdateSchema, response: { 200: userSchema } },
    handler: async (request) => {
      const userId = getUser(request).id;
      await updateUser(database, userId, request.body);
      return getUserById(database, userId);
    },
  });

  server.put('/me/role', {
    config: { access: 'authenticated' },
    schema: { body: roleChoiceSchema, response: { 200: userSchema } },
    handler: async (request) => {
      const userId = getUser(request).id;
      await chooseRole(dependencies, userId, request.body.role);
      return getUserById(database, userId);
    },
  });

  // A suspension ends neither the right to a copy of the data nor the right to its deletion.
  server.get('/me/export', {
    config: { access: 'session' },
    schema: { summary: 'Returns a ZIP archive of the account’s data and files' },
    handler: async (request, reply) => {
      const archive = await exportAccount(dependencies, getUser(request).id);
      return reply
        .type('application/zip')
        .headers({ 'content-disposition': 'attachment; filename="fach-export.zip"', 'cache-control': 'no-store' })
        .send(archive);
    },
  });

  server.delete('/me', {
    config: { access: 'session' },
    schema: { response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await deleteAccount(dependencies, getUser(request).id);
      return reply.code(204).send();
    },
  });

  registerPages(server, dependencies, (pages) => {
    registerAccountDeletionRoutes(pages, dependencies);
    registerLegalRoutes(pages, dependencies);
  });
}
