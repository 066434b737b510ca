import { getSuccessBody } from './get-success-body.ts';

export function createMessage(sender, application, content = { text: 'Dzień dobry.' }) {
  return getSuccessBody(sender.client.post(`/applications/${application.id}/messages`, content));
}

/** Returns the first page, newest first. */
export async function listMessages(user, application) {
  return (await getSuccessBody(user.client.get(`/applications/${application.id}/messages`))).items;
}
