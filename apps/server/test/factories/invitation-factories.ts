import { createCompany } from './company-factories.ts';
import { getSuccessBody } from './get-success-body.ts';
import { createOffer } from './offer-factories.ts';
import { createTradesperson } from './profile-factories.ts';

/** Creates a pending invitation, with whichever of `company`, `offer` and `tradesperson` is not given. */
export async function createInvitation(server, { company, offer, tradesperson } = {}) {
  company ??= await createCompany(server);
  offer ??= await createOffer(server, { company });
  tradesperson ??= await createTradesperson(server, { visibleInSearch: true });

  const invitation = await getSuccessBody(
    company.client.post('/invitations', { offerId: offer.id, candidateId: tradesperson.id }),
  );
  return { invitation, company, offer, tradesperson };
}
