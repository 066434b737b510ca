import { profileSchema, profileUpdateSchema } from '@fach/domain/profiles/profile-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { getProfile } from './profile-queries.ts';
import { updateProfile } from './update-profile.ts';

export function registerProfileRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get('/me/tradesperson-profile', {
    config: { access: 'tradesperson' },
    schema: { response: { 200: profileSchema } },
    handler: (request) => getProfile(dependencies, getUser(request).id),
  });

  server.patch('/me/tradesperson-profile', {
    config: { access: 'tradesperson' },
    schema: { body: profileUpdateSchema, response: { 200: profileSchema } },
    handler: async (request) => {
      const userId = getUser(request).id;
      await updateProfile(dependencies, userId, request.body);
      return getProfile(dependencies, userId);
    },
  });
}
