import { describe, expect, it } from 'vitest';
import {
  createApplication,
  getApplication,
  setApplicationStatus,
} from '../../../test/factories/application-factories.ts';
import { createMessage } from '../../../test/factories/message-factories.ts';
import { suspendUser } from '../../../test/factories/moderation-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

function blockUser(blocker, blockedUser) {
  return blocker.client.put(`/blocks/${blockedUser.id}`);
}

describe.each([
  ['the tradesperson blocks the company', ({ company, tradesperson }) => blockUser(tradesperson, company)],
  ['the company blocks the tradesperson', ({ company, tradesperson }) => blockUser(company, tradesperson)],
  ['the company is suspended', ({ company }) => suspendUser(server, company)],
])('after %s', (_, endContact) => {
  async function createApplicationWithoutContact() {
    const parties = await createApplication(server);
    const otherOffer = await createOffer(server, { company: parties.company });
    await createMessage(parties.company, parties.application);
    await endContact(parties);
    return { ...parties, otherOffer, threadPath: `/applications/${parties.application.id}/messages` };
  }

  it('returns the application without contact details or thread', async () => {
    const { application, tradesperson } = await createApplicationWithoutContact();

    expect(await getApplication(tradesperson, application)).toMatchObject({
      companyContact: null,
      threadStatus: 'unavailable',
      unreadMessageCount: 0,
    });
  });

  it('returns 404 for the messages', async () => {
    const { threadPath, tradesperson } = await createApplicationWithoutContact();

    expect((await tradesperson.client.get(threadPath)).status).toBe(404);
  });

  it('returns 404 for a new message', async () => {
    const { threadPath, tradesperson } = await createApplicationWithoutContact();

    expect((await tradesperson.client.post(threadPath, { text: 'Halo?' })).status).toBe(404);
  });

  it('returns 404 for a new application', async () => {
    const { otherOffer, tradesperson } = await createApplicationWithoutContact();

    expect((await tradesperson.client.post('/applications', { offerId: otherOffer.id })).status).toBe(404);
  });
});

it('shows a blocked company neither the profile, the match nor the cover note', async () => {
  const { application, company, tradesperson } = await createApplication(server, { coverNote: 'Od zaraz.' });

  await blockUser(tradesperson, company);

  expect(await getApplication(company, application)).toMatchObject({
    candidate: null,
    requirementMatch: null,
    coverNote: null,
  });
});

it('does not notify the tradesperson of a blocked company’s decision', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  await blockUser(tradesperson, company);

  await setApplicationStatus(company, application, 'rejected');

  expect(await listNotifications(tradesperson)).toEqual([]);
});
