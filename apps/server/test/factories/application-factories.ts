import { createCompany } from './company-factories.ts';
import { getSuccessBody } from './get-success-body.ts';
import { createOffer } from './offer-factories.ts';
import { createTradesperson } from './profile-factories.ts';

export function getApplication(user, application) {
  return getSuccessBody(user.client.get(`/applications/${application.id}`));
}

export function setApplicationStatus(user, application, status) {
  return getSuccessBody(user.client.patch(`/applications/${application.id}`, { status }));
}

/** Creates an application in `status`, with whichever of `company`, `offer` and `tradesperson` is not given. */
export async function createApplication(
  server,
  { company, offer, tradesperson, status = 'submitted', ...fields } = {},
) {
  company ??= await createCompany(server);
  offer ??= await createOffer(server, { company });
  tradesperson ??= await createTradesperson(server);

  let application = await getSuccessBody(tradesperson.client.post('/applications', { offerId: offer.id, ...fields }));
  if (status !== 'submitted') {
    application = await setApplicationStatus(status === 'withdrawn' ? tradesperson : company, application, status);
  }
  return { application, company, offer, tradesperson };
}
