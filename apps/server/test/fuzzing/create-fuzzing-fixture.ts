import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import { createUnsubscribeUrl } from '../../src/features/notifications/unsubscribe-links.ts';
import { encodeCursor } from '../../src/http/pagination.ts';
import { readHiddenField } from '../create-page-client.ts';
import { createTestImage } from '../create-test-image.ts';
import { createUser, requestSignInCode } from '../factories/account-factories.ts';
import { createCompany } from '../factories/company-factories.ts';
import { createLink } from '../factories/file-factories.ts';
import { createInvitation } from '../factories/invitation-factories.ts';
import { createOperator, OPERATOR_EMAIL, suspendUser } from '../factories/moderation-factories.ts';
import { createOffer } from '../factories/offer-factories.ts';
import { createPopulatedAccounts } from '../factories/populated-account-factories.ts';
import { LOCALITY_IDS } from '../locality-ids.ts';

async function listUploadContents() {
  const contents = [
    Buffer.from(createSamplePdf()),
    await createTestImage(8, 8).png().toBuffer(),
    await createTestImage(600, 1).jpeg().toBuffer(),
  ];
  return [...contents, ...contents.map((content) => content.subarray(0, 60))];
}

async function createCallers(server, { tradesperson, company }, operator) {
  const suspendedCompany = await createCompany(server);
  await suspendUser(server, suspendedCompany);
  const users = {
    tradesperson,
    company,
    suspendedCompany,
    userWithoutRole: await createUser(server),
    newTradesperson: await createUser(server, { role: 'tradesperson' }),
    newCompany: await createUser(server, { role: 'company' }),
  };
  return [
    ...Object.entries(users).map(([name, { token }]) => ({ name, headers: { authorization: `Bearer ${token}` } })),
    { name: 'visitor', headers: {} },
    { name: 'operator', headers: { cookie: [...operator.cookies.values()].join('; ') } },
  ];
}

/** Maps the path segment that precedes a route's parameter to the keys of stored records. */
async function createKeysByResource(server, { tradesperson, company, offer, application }) {
  async function listIds(tableName, filter = {}) {
    const query = server.database.selectFrom(tableName).select('id');
    return (await query.where((builder) => builder.and(filter)).execute()).map((row) => row.id);
  }
  const { invitation } = await createInvitation(server, { tradesperson, company });
  const offerIds = [offer.id, (await createOffer(server, { company })).id];

  return {
    accounts: [tradesperson.id, company.id],
    applications: [application.id],
    candidates: [tradesperson.id],
    companies: [company.id],
    documents: await listIds('documents'),
    'education-entries': await listIds('educationEntries'),
    'experience-entries': await listIds('experienceEntries'),
    invitations: [invitation.id],
    'job-alerts': await listIds('jobAlerts'),
    jobs: offerIds,
    localities: Object.values(LOCALITY_IDS),
    messages: await listIds('messages', { senderId: company.id }),
    offers: offerIds,
    qualifications: ['iso_9606_1_141'],
    'report-offer': offerIds,
    reports: await listIds('reports', { targetType: 'company' }),
    verifications: await listIds('verificationRequests'),
  };
}

/** The values of fields that a handler checks against a secret. */
async function createCredentialFields(server, { tradesperson }, operator) {
  const { challengeId, code } = await requestSignInCode(server, { email: OPERATOR_EMAIL });
  const getLastSegment = (url) => new URL(url).pathname.split('/').at(-1);
  return {
    _csrf: [readHiddenField(await operator.get('/moderation/search'), '_csrf')],
    challengeId: [challengeId],
    code: [code],
    signature: [getLastSegment(createUnsubscribeUrl(server.config, tradesperson.id, 'en'))],
    token: [getLastSegment((await createLink(tradesperson, '/me/cv')).url)],
  };
}

/** Stores a record of every kind. Returns each kind of caller, and the values with which requests reach the records. */
export async function createFuzzingFixture(server) {
  const accounts = await createPopulatedAccounts(server);
  const operator = await createOperator(server);
  const callers = await createCallers(server, accounts, operator);
  const keysByResource = await createKeysByResource(server, accounts);
  const { offers, applications, candidates, companies, documents, messages } = keysByResource;
  const { body: companyProfile } = await accounts.company.client.get('/me/company-profile');
  const cursors = ['1970-01-01T00:00:00Z', '9999-12-31T23:59:59.9999Z'].map((time) => encodeCursor([time, offers[0]]));

  const fields = {
    ...(await createCredentialFields(server, accounts, operator)),
    applicationId: applications,
    applicationIds: applications,
    candidateId: candidates,
    companyId: companies,
    contactPhone: ['+48 601 234 567'],
    cursor: cursors,
    documentId: documents,
    email: [accounts.tradesperson.email, accounts.company.email],
    end: cursors,
    file: await listUploadContents(),
    id: Object.values(keysByResource).flat(),
    lastMessageId: messages,
    localityId: [LOCALITY_IDS.gdansk],
    logoKey: [companyProfile.logoUrl.split('/').at(-1)],
    offerId: offers,
    phone: ['+48 601 234 567'],
    region: ['PL-22'],
    start: cursors,
    targetId: [...offers, ...candidates, ...companies, ...messages],
    taxId: ['5260250274'],
    userId: keysByResource.accounts,
  };
  return { callers, knownValues: { keysByResource, fields } };
}
