import { expect, it } from 'vitest';
import {
  createApplication,
  getApplication,
  setApplicationStatus,
} from '../../../test/factories/application-factories.ts';
import { createMessage, listMessages } from '../../../test/factories/message-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

function markRead(user, application, lastMessage) {
  return user.client.post(`/applications/${application.id}/messages/read`, { lastMessageId: lastMessage.id });
}

it('lists the last sent message first, even if the clock has moved back', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  await createMessage(company, application, { text: 'Question' });
  server.clock.advanceTime({ minutes: -1 });
  await createMessage(tradesperson, application, { text: 'Answer' });

  expect(await listMessages(company, application)).toMatchObject([{ text: 'Answer' }, { text: 'Question' }]);
});

it('keeps the thread readable after rejection', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  await createMessage(company, application);
  await setApplicationStatus(company, application, 'rejected');

  expect(await listMessages(tradesperson, application)).toHaveLength(1);
});

it('returns 404 for another tradesperson’s thread', async () => {
  const { application } = await createApplication(server);
  const otherTradesperson = await createTradesperson(server);

  expect((await otherTradesperson.client.get(`/applications/${application.id}/messages`)).status).toBe(404);
});

it('counts only the other party’s messages as unread', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  await createMessage(company, application);
  await createMessage(tradesperson, application);

  const response = await tradesperson.client.get('/applications');

  expect(response.body.items).toMatchObject([{ unreadMessageCount: 1 }]);
});

it('leaves a message after lastMessageId unread', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  await createMessage(company, application);
  const lastShownMessage = await createMessage(company, application);
  await createMessage(company, application);

  await markRead(tradesperson, application, lastShownMessage);

  expect((await getApplication(tradesperson, application)).unreadMessageCount).toBe(1);
});

it('marks the notifications of a read thread as read', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  const message = await createMessage(company, application);

  await markRead(tradesperson, application, message);

  expect(await listNotifications(tradesperson)).toMatchObject([{ readAt: expect.any(String) }]);
});
