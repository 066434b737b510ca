import { describe, expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCv, createDocument } from '../../../test/factories/file-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createInvitation } from '../../../test/factories/invitation-factories.ts';
import { createJobAlert } from '../../../test/factories/job-alert-factories.ts';
import { suspendUser } from '../../../test/factories/moderation-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

/** A company and a tradesperson with every kind of access to each other. No job has run yet. */
async function createParties() {
  const tradesperson = await createTradesperson(server, { visibleInSearch: true });
  const document = await createDocument(tradesperson);
  await createCv(tradesperson);
  await createJobAlert(server, { tradesperson });
  const { application, company, offer } = await createApplication(server, {
    tradesperson,
    attachCv: true,
    coverNote: 'Cover note',
  });
  const { invitation } = await createInvitation(server, { company, tradesperson });
  const newOffer = await createOffer(server, { company });
  await getSuccessBody(company.client.put(`/saved-candidates/${tradesperson.id}`));
  await getSuccessBody(tradesperson.client.put(`/saved-offers/${offer.id}`));
  return { tradesperson, company, document, application, offer, invitation, newOffer };
}

async function isAccepted(responsePromise) {
  return (await responsePromise).status < 300;
}

async function hasText(responsePromise, text) {
  const { status, body } = await responsePromise;
  return status === 200 && JSON.stringify(body).includes(text);
}

async function getCompanyAccess({ company: { client }, tradesperson, document, application, newOffer }) {
  const applicationPath = `/applications/${application.id}`;
  return {
    search: await hasText(client.get('/candidates'), tradesperson.id),
    searchByTrade: await hasText(client.get('/candidates?trade=welder'), tradesperson.id),
    savedCandidates: await hasText(client.get('/saved-candidates'), tradesperson.id),
    profile: await isAccepted(client.get(`/candidates/${tradesperson.id}`)),
    applicantSummary: await hasText(client.get('/applications'), tradesperson.profile.city),
    coverNote: await hasText(client.get(applicationPath), application.coverNote),
    document: await isAccepted(client.post(`/documents/${document.id}/download-link`)),
    cv: await isAccepted(client.post(`/candidates/${tradesperson.id}/cv/download-link`)),
    attachedCv: await isAccepted(client.post(`${applicationPath}/cv/download-link`)),
    messaging: await isAccepted(client.post(`${applicationPath}/messages`, { text: 'Hello' })),
    inviting: await isAccepted(client.post('/invitations', { offerId: newOffer.id, candidateId: tradesperson.id })),
  };
}

async function getTradespersonAccess({ tradesperson, company, application, offer, invitation, newOffer }) {
  const { client } = tradesperson;
  await server.runJobs();
  return {
    offerList: await hasText(client.get('/offers'), offer.id),
    keywordSearch: await hasText(client.get('/offers?searchText=welder'), offer.id),
    companyOffers: await hasText(client.get(`/offers?companyId=${company.id}`), offer.id),
    savedOffers: await hasText(client.get('/saved-offers'), offer.id),
    offer: await isAccepted(client.get(`/offers/${offer.id}`)),
    companyPage: await isAccepted(client.get(`/companies/${company.id}`)),
    companyContact: await hasText(client.get(`/applications/${application.id}`), company.profile.contactEmail),
    invitations: await hasText(client.get('/invitations'), invitation.id),
    jobAlerts: (await listNotifications(tradesperson)).some(({ type }) => type === 'job_alert'),
    messaging: await isAccepted(client.post(`/applications/${application.id}/messages`, { text: 'Hello' })),
    applying: await isAccepted(client.post('/applications', { offerId: newOffer.id })),
  };
}

function listAccessNames(access, { isGranted }) {
  return Object.keys(access).filter((name) => access[name] === isGranted);
}

const BLOCKS = [
  [
    'the tradesperson blocks the company',
    ({ tradesperson, company }) => tradesperson.client.put(`/blocks/${company.id}`),
  ],
  [
    'the company blocks the tradesperson',
    ({ tradesperson, company }) => company.client.put(`/blocks/${tradesperson.id}`),
  ],
];

describe.each([
  ['company', 'tradesperson', getCompanyAccess],
  ['tradesperson', 'company', getTradespersonAccess],
])('the %s', (_role, otherRole, getAccess) => {
  it(`has every access to the ${otherRole} by default`, async () => {
    const access = await getAccess(await createParties());

    expect(listAccessNames(access, { isGranted: false })).toEqual([]);
  });

  it.each([...BLOCKS, [`the ${otherRole} is suspended`, (parties) => suspendUser(server, parties[otherRole])]])(
    'has no access once %s',
    async (_description, revokeAccess) => {
      const parties = await createParties();

      await revokeAccess(parties);

      expect(listAccessNames(await getAccess(parties), { isGranted: true })).toEqual([]);
    },
  );
});

it('does not notify the blocked company of the block', async () => {
  const { tradesperson, company } = await createApplication(server);

  await tradesperson.client.put(`/blocks/${company.id}`);

  expect(await listNotifications(company)).toMatchObject([{ type: 'application_status' }]);
});

it("does not notify the blocker of the blocked company's decision", async () => {
  const { tradesperson, company, application } = await createApplication(server);
  await tradesperson.client.put(`/blocks/${company.id}`);

  await company.client.patch(`/applications/${application.id}`, { status: 'rejected' });

  expect(await listNotifications(tradesperson)).toEqual([]);
});
