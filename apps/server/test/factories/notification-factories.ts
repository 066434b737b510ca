import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './get-success-body.ts';

/** Returns the token. */
export async function registerPushToken(user, token = `ExponentPushToken[${randomUUID()}]`) {
  await getSuccessBody(user.client.post('/push-tokens', { token, platform: 'android' }));
  return token;
}

/** Returns the first page of the user's inbox, newest first. */
export async function listNotifications(user) {
  const { items } = await getSuccessBody(user.client.get('/notifications'));
  return items;
}
