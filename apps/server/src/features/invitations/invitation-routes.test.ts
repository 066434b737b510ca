import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { createInvitation } from '../../../test/factories/invitation-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { createOffer, createOffers } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function createParties({ visibleInSearch = true, offerStatus = 'open' } = {}) {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company, status: offerStatus });
  return { company, offer, tradesperson: await createTradesperson(server, { visibleInSearch }) };
}

function postInvitation({ company, offer, tradesperson }, id?) {
  return company.client.post('/invitations', { id, offerId: offer.id, candidateId: tradesperson.id });
}

function declineInvitation(tradesperson, invitation) {
  return tradesperson.client.post(`/invitations/${invitation.id}/decline`);
}

async function listInvitations(user, queryString = '') {
  return (await user.client.get(`/invitations?${queryString}`)).body.items;
}

it('lists an invitation for the invited tradesperson only', async () => {
  const { tradesperson, offer } = await createInvitation(server);
  await createInvitation(server);

  expect(await listInvitations(tradesperson)).toMatchObject([{ status: 'pending', offer: { id: offer.id } }]);
});

it('notifies once for concurrent requests with one id', async () => {
  const parties = await createParties();
  const id = randomUUID();

  const responses = await Promise.all([postInvitation(parties, id), postInvitation(parties, id)]);

  expect(responses).toMatchObject([{ status: 201 }, { status: 201 }]);
  expect(await listNotifications(parties.tradesperson)).toMatchObject([
    { data: { type: 'invitation', invitationId: id } },
  ]);
});

it('returns 404 for the id of another company’s invitation', async () => {
  const { invitation } = await createInvitation(server);

  expect((await postInvitation(await createParties(), invitation.id)).status).toBe(404);
});

it('returns 409 for a second invitation to the same offer', async () => {
  const parties = await createInvitation(server);

  expect((await postInvitation(parties)).body).toMatchObject({ status: 409, code: 'already_invited' });
});

it('returns 409 for a candidate who has already applied', async () => {
  expect((await postInvitation(await createApplication(server))).body.code).toBe('already_applied');
});

it('returns 409 for a closed offer', async () => {
  expect((await postInvitation(await createParties({ offerStatus: 'closed' }))).body.code).toBe('offer_closed');
});

it('returns 404 for a hidden candidate', async () => {
  expect((await postInvitation(await createParties({ visibleInSearch: false }))).status).toBe(404);
});

it('returns 404 for another company’s offer', async () => {
  const parties = { ...(await createParties()), offer: await createOffer(server) };

  expect((await postInvitation(parties)).status).toBe(404);
});

it('returns 404 for a candidate who has blocked the company', async () => {
  const parties = await createParties();
  await parties.tradesperson.client.put(`/blocks/${parties.company.id}`);

  expect((await postInvitation(parties)).status).toBe(404);
});

it('refuses the 51st invitation of a day', async () => {
  const parties = await createParties();
  const offers = await createOffers(server, 51, { company: parties.company });

  const responses = await Promise.all(offers.map((offer) => postInvitation({ ...parties, offer })));

  expect(responses.filter((response) => response.status !== 201)).toMatchObject([
    { body: { code: 'rate_limited', limit: 50 } },
  ]);
});

it('shows the company that the candidate has applied', async () => {
  const { company, offer, tradesperson } = await createInvitation(server);

  const { application } = await createApplication(server, { company, offer, tradesperson });

  expect(await listInvitations(company)).toMatchObject([{ status: 'applied', applicationId: application.id }]);
});

it('shows the company that the candidate has declined', async () => {
  const { invitation, company, tradesperson } = await createInvitation(server);

  await declineInvitation(tradesperson, invitation);

  expect(await listInvitations(company)).toMatchObject([{ status: 'declined', candidateName: 'Marek Sowa' }]);
});

it('notifies the company once of a repeated decline', async () => {
  const { invitation, company, tradesperson } = await createInvitation(server);

  await Promise.all([declineInvitation(tradesperson, invitation), declineInvitation(tradesperson, invitation)]);

  expect(await listNotifications(company)).toMatchObject([{ type: 'invitation_declined' }]);
});

it('returns 404 when another tradesperson declines', async () => {
  const { invitation } = await createInvitation(server);

  expect((await declineInvitation(await createTradesperson(server), invitation)).status).toBe(404);
});

it('omits the invitation to a closed offer from the pending ones', async () => {
  const { company, offer, tradesperson } = await createInvitation(server);

  await company.client.post(`/offers/${offer.id}/close`);

  expect(await listInvitations(tradesperson, 'status=pending')).toEqual([]);
});

it('hides the invitation of a blocked company from the tradesperson', async () => {
  const { company, tradesperson } = await createInvitation(server);

  await tradesperson.client.put(`/blocks/${company.id}`);

  expect(await listInvitations(tradesperson)).toEqual([]);
});

it('shows a blocked company its invitation as pending, without the name', async () => {
  const { company, tradesperson } = await createInvitation(server);

  await tradesperson.client.put(`/blocks/${company.id}`);

  expect(await listInvitations(company)).toMatchObject([{ status: 'pending', candidateName: null }]);
});

it.each([
  ['applying', ({ company, offer, tradesperson }) => createApplication(server, { company, offer, tradesperson })],
  ['declining', ({ invitation, tradesperson }) => declineInvitation(tradesperson, invitation)],
])('marks the invitation’s notification as read after %s', async (_, respondToInvitation) => {
  const parties = await createInvitation(server);

  await respondToInvitation(parties);

  expect(await listNotifications(parties.tradesperson)).toMatchObject([{ readAt: expect.any(String) }]);
});
