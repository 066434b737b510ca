import { createPageClient, readHiddenField } from '../create-page-client.ts';
import { readSignInCode } from './account-factories.ts';
import { getSuccessBody } from './get-success-body.ts';

export const OPERATOR_EMAIL = 'operator@example.com';
export const RESTRICTION = { category: 'scam', ground: 'terms', provision: 'Section 4', reason: 'Asks for a fee.' };

/** Requests a code on the moderation sign-in page. `submitForm` adds the CSRF token to its fields. */
export async function requestOperatorCode(server, email = OPERATOR_EMAIL) {
  server.config.OPERATOR_EMAILS = [OPERATOR_EMAIL];
  const client = createPageClient(server.url);
  const csrfToken = readHiddenField(await client.get('/moderation/sign-in'), '_csrf');
  const submitForm = (path, fields?) => client.postForm(path, { ...fields, _csrf: csrfToken });
  const challengeId = readHiddenField(await submitForm('/moderation/sign-in', { email }), 'challengeId');
  return { operator: { ...client, submitForm }, challengeId, code: readSignInCode(server, email) };
}

/** Returns a page client that is signed in to `/moderation`. */
export async function createOperator(server) {
  const { operator, ...credentials } = await requestOperatorCode(server);
  await operator.submitForm('/moderation/sessions', credentials);
  return operator;
}

async function submitDecision(server, path, fields) {
  const operator = await createOperator(server);
  const { status, headers } = await operator.submitForm(path, fields);
  if (!headers.get('location')?.endsWith('?saved=true')) {
    throw new Error(`POST ${path} saved no decision and returned status ${status}`);
  }
}

export function removeOffer(server, offer) {
  return submitDecision(server, `/moderation/offers/${offer.id}`, RESTRICTION);
}

export function suspendUser(server, user) {
  return submitDecision(server, `/moderation/accounts/${user.id}/suspension`, RESTRICTION);
}

export function restoreUser(server, user, reason = 'The objection was upheld.') {
  return submitDecision(server, `/moderation/accounts/${user.id}/restoration`, { reason });
}

/** Returns the id of the new request. */
export async function requestVerification(server, company, registerNumber = 'KRS 0000123456') {
  await getSuccessBody(company.client.put('/me/verification', { registerNumber }));
  const request = await server.database
    .selectFrom('verificationRequests')
    .select('id')
    .where('companyId', '=', company.id)
    .executeTakeFirstOrThrow();
  return request.id;
}

export async function verifyCompany(server, company) {
  const requestId = await requestVerification(server, company);
  const approval = { verificationMethod: 'phone', reason: 'We called the number in the register.' };
  await submitDecision(server, `/moderation/verifications/${requestId}/approval`, approval);
}

export async function rejectVerification(server, company, reason) {
  const requestId = await requestVerification(server, company);
  await submitDecision(server, `/moderation/verifications/${requestId}/rejection`, { reason });
}

/** Reports `offer` as `reporter`, or as a visitor. */
export function reportOffer(server, offer, { reporter, ...fields } = {}) {
  const client = reporter?.client ?? server.createClient();
  return getSuccessBody(
    client.post('/reports', { targetType: 'offer', targetId: offer.id, reason: 'scam', ...fields }),
  );
}
