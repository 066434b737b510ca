import { createCompany } from '../factories/company-factories.ts';
import { createCv, createDocument } from '../factories/file-factories.ts';
import { getSuccessBody } from '../factories/get-success-body.ts';
import { createOffers } from '../factories/offer-factories.ts';
import { createCandidate } from '../factories/profile-factories.ts';

export const ACCOUNT_COUNT_PER_ROLE = 2;
export const OFFER_COUNT_PER_COMPANY = 2;

async function createCompanyWithOffers(server) {
  const company = await createCompany(server, { taxId: '5260250274' });
  return { ...company, offers: await createOffers(server, OFFER_COUNT_PER_COMPANY, { company }) };
}

/** The tradesperson is hidden from search, and is among the saved candidates of each of `companies`. */
async function createTradespersonWithFiles(server, companies) {
  const tradesperson = await createCandidate(server);
  for (const company of companies) {
    await getSuccessBody(company.client.put(`/saved-candidates/${tradesperson.id}`));
  }
  await getSuccessBody(tradesperson.client.patch('/me/tradesperson-profile', { visibleInSearch: false }));
  await createCv(tradesperson);
  return {
    ...tradesperson,
    document: await createDocument(tradesperson),
    restrictedDocument: await createDocument(tradesperson, { requiresApplication: 'true' }),
  };
}

/** Creates the state that `createModel` describes, with sessions that outlast any sequence of commands. */
export async function createHiringAccounts(server) {
  const length = ACCOUNT_COUNT_PER_ROLE;
  const companies = await Array.fromAsync({ length }, () => createCompanyWithOffers(server));
  const tradespeople = await Array.fromAsync({ length }, () => createTradespersonWithFiles(server, companies));
  await server.database.updateTable('sessions').set({ expiresAt: '2999-01-01T00:00:00Z' }).execute();
  return { companies, tradespeople };
}
