import { describe, expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { notifyUser } from '../../../test/notify-user.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function getUnreadCount(user) {
  return (await user.client.get('/notifications/unread-count')).body.unreadCount;
}

describe('GET /notifications', () => {
  it('pages through notifications with equal timestamps', async () => {
    const user = await createUser(server);
    await notifyUser(server, user, { count: 25 });

    const firstPage = (await user.client.get('/notifications')).body;
    const secondPage = (await user.client.get(`/notifications?cursor=${firstPage.nextCursor}`)).body;

    expect(new Set([...firstPage.items, ...secondPage.items].map((item) => item.id)).size).toBe(25);
  });

  it("omits another user's notifications", async () => {
    await notifyUser(server, await createUser(server));

    expect(await listNotifications(await createUser(server))).toEqual([]);
  });

  it('formats the text in the requested locale', async () => {
    const { tradesperson } = await createApplication(server, { status: 'shortlisted' });

    const response = await tradesperson.client.get('/notifications?locale=pl');

    expect(response.body.items).toMatchObject([
      { title: 'Jesteś na krótkiej liście', body: 'Odra Stal · Welder MIG/MAG' },
    ]);
  });

  it('includes the notifications of a disabled type', async () => {
    const user = await createUser(server);
    await user.client.patch('/me/notification-settings', { disabledTypes: ['qualification_expiring'] });

    await notifyUser(server, user);

    expect(await listNotifications(user)).toHaveLength(1);
  });

  it('omits the name of a deleted account', async () => {
    const { company, tradesperson } = await createApplication(server, { status: 'accepted' });

    await tradesperson.client.delete('/me');

    expect(await listNotifications(company)).toMatchObject([{ body: 'Welder MIG/MAG' }]);
  });

  it('omits the name of a tradesperson who has blocked the company', async () => {
    const { company, tradesperson } = await createApplication(server, { status: 'accepted' });

    await tradesperson.client.put(`/blocks/${company.id}`);

    expect(await listNotifications(company)).toMatchObject([{ body: 'Welder MIG/MAG' }]);
  });

  it('omits the name and offer of a blocked company', async () => {
    const { company, tradesperson } = await createApplication(server, { status: 'accepted' });

    await tradesperson.client.put(`/blocks/${company.id}`);

    expect(await listNotifications(tradesperson)).toMatchObject([{ body: 'The details are no longer available' }]);
  });
});

describe('POST /notifications/read', () => {
  it('marks only the notifications with the given data', async () => {
    const user = await createUser(server);
    const data = { type: 'qualification_expiring', code: 'adr' };
    await notifyUser(server, user, { data, count: 2 });
    await notifyUser(server, user);

    await user.client.post('/notifications/read', { data });

    expect(await getUnreadCount(user)).toBe(1);
  });

  it("marks all of the caller's notifications, and no others, without data", async () => {
    const user = await createUser(server);
    const otherUser = await createUser(server);
    await notifyUser(server, user, { count: 2 });
    await notifyUser(server, otherUser);

    await user.client.post('/notifications/read', {});

    expect([await getUnreadCount(user), await getUnreadCount(otherUser)]).toEqual([0, 1]);
  });
});

describe('PATCH /me/notification-settings', () => {
  it('returns the defaults for an empty update', async () => {
    const user = await createUser(server);

    const response = await user.client.patch('/me/notification-settings', {});

    expect(response.body).toEqual({ disabledTypes: [], emailDigestEnabled: true });
  });

  it('keeps the fields that the update omits', async () => {
    const user = await createUser(server);
    await user.client.patch('/me/notification-settings', { disabledTypes: ['message'] });

    const response = await user.client.patch('/me/notification-settings', { emailDigestEnabled: false });

    expect(response.body).toEqual({ disabledTypes: ['message'], emailDigestEnabled: false });
  });
});

it('purges the notifications that are older than 90 days', async () => {
  const user = await createUser(server);
  await notifyUser(server, user, { count: 2 });
  server.clock.advanceTime({ days: 2 });
  await notifyUser(server, user);
  server.clock.advanceTime({ days: 89 });

  await server.runTask('purge_notifications');

  expect(await listNotifications(user)).toHaveLength(1);
});
