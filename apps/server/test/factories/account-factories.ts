import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './get-success-body.ts';

export function readSignInCode(server, email) {
  const { subject } = server.mailer.sentEmails.findLast((sentEmail) => sentEmail.to === email);
  return /\d{6,}/.exec(subject)[0];
}

export async function requestSignInCode(server, { email = `${randomUUID()}@example.com`, locale = 'en' } = {}) {
  const challenge = await getSuccessBody(server.createClient().post('/auth/challenges', { email, locale }));
  return { ...challenge, code: readSignInCode(server, email) };
}

/** Returns the signed-in user with its `token`, and a `client` that sends the token. */
export async function createUser(server, { email, locale, role } = {}) {
  const { challengeId, code } = await requestSignInCode(server, { email, locale });
  const { token, user } = await getSuccessBody(server.createClient().post('/auth/sessions', { challengeId, code }));
  const client = server.createClient(token);
  const userWithRole = role && (await getSuccessBody(client.put('/me/role', { role, disclaimerAccepted: true })));
  return { ...user, ...userWithRole, token, client };
}
