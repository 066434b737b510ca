import { roleChoiceSchema, userSchema, userUpdateSchema } from '@fach/domain/accounts/account-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { getUserById, updateUser } from './account-queries.ts';
import { chooseRole } from './choose-role.ts';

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
}
