import {
  notificationQuerySchema,
  notificationSchema,
  notificationSelectionSchema,
  notificationSettingsSchema,
  pushTokenInputSchema,
  unreadCountSchema,
} from '@fach/domain/notifications/notification-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { markNotificationsRead } from './mark-notifications-read.ts';
import { countUnreadNotifications, listNotifications } from './notification-queries.ts';
import { getNotificationSettings, updateNotificationSettings } from './notification-settings.ts';
import { registerPushToken } from './register-push-token.ts';
import { registerUnsubscribeRoutes } from './unsubscribe-routes.ts';

export function registerNotificationRoutes(server: ApiServer, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  server.post('/push-tokens', {
    config: { access: 'authenticated' },
    schema: { body: pushTokenInputSchema, response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await registerPushToken(dependencies, getUser(request), request.body);
      return reply.code(204).send();
    },
  });

  server.get('/notifications', {
    config: { access: 'authenticated' },
    schema: { querystring: notificationQuerySchema, response: { 200: createPageSchema(notificationSchema) } },
    handler: (request) => listNotifications(database, getUser(request), request.query),
  });

  server.get('/notifications/unread-count', {
    config: { access: 'authenticated' },
    schema: { response: { 200: unreadCountSchema } },
    handler: (request) => countUnreadNotifications(database, getUser(request).id),
  });

  server.post('/notifications/read', {
    config: { access: 'authenticated' },
    schema: { body: notificationSelectionSchema, response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await markNotificationsRead(database, clock.getNow(), getUser(request).id, request.body.data);
      return reply.code(204).send();
    },
  });

  server.get('/me/notification-settings', {
    config: { access: 'authenticated' },
    schema: { response: { 200: notificationSettingsSchema } },
    handler: (request) => getNotificationSettings(database, getUser(request).id),
  });

  server.patch('/me/notification-settings', {
    config: { access: 'authenticated' },
    schema: { body: notificationSettingsSchema.partial(), response: { 200: notificationSettingsSchema } },
    handler: async (request) => {
      const userId = getUser(request).id;
      await updateNotificationSettings(database, userId, request.body);
      return getNotificationSettings(database, userId);
    },
  });

  registerUnsubscribeRoutes(server, dependencies);
}
