import {
  createApplication,
  getApplication,
  setApplicationStatus,
} from '@fach/server/test/factories/application-factories';
import { createMessage, listMessages } from '@fach/server/test/factories/message-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { waitForStoredCache } from '../../../test/offline-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, navigateBack, pickOption, pressButton } from '../../../test/user-actions.ts';

const server = setUpTestServer();

/** Opens a thread as the company, after the tradesperson has sent `content`. */
async function openThread(content?) {
  const parties = await createApplication(server);
  if (content) {
    await createMessage(parties.tradesperson, parties.application, content);
  }
  const path = `/applications/${parties.application.id}/messages`;
  const app = await renderApp(server, { user: parties.company, path });
  await screen.findByLabelText('Write a message');
  return { ...parties, ...app, path };
}

async function sendText(text) {
  await fillField('Write a message', text);
  await pressButton('Send message');
}

function failNextRequest(device, request) {
  device.interceptors.set(request, () => Promise.reject(new Error('the connection failed')));
}

function waitForMessages(user, application, expectedMessages) {
  return waitFor(async () => expect(await listMessages(user, application)).toMatchObject(expectedMessages));
}

function waitForEmptyOutbox() {
  return waitFor(() => expect(screen.queryByText(/Not sent|Sending/)).toBeNull());
}

it('sends free text and clears the field', async () => {
  const { application, tradesperson } = await openThread();

  await sendText('Do you have a car?');

  await waitForMessages(tradesperson, application, [{ text: 'Do you have a car?' }]);
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

it('keeps a text that is too long, and names the limit', async () => {
  await openThread();

  await sendText('a'.repeat(2001));

  expect(await screen.findByText(/at most 2,?000 characters/)).toBeVisible();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('a'.repeat(2001));
});

it('shows a message that arrives while the thread is open', async () => {
  const { application, tradesperson } = await openThread();
  await screen.findByText('No messages yet');

  await createMessage(tradesperson, application, { text: 'Mam samochód.' });

  expect(await screen.findByText('Mam samochód.')).toBeVisible();
});

it('delivers a failed message on Retry', async () => {
  const { application, tradesperson, device, path } = await openThread();
  failNextRequest(device, `POST ${path}`);
  await sendText('Do you have a car?');

  await pressButton('Retry');

  await waitForMessages(tradesperson, application, [{ text: 'Do you have a car?' }]);
});

it('shows a message once when its response was lost', async () => {
  const { device, path } = await openThread();
  device.dropNextResponse(`POST ${path}`);

  await sendText('Do you have a car?');

  await screen.findByText(/No connection to the server/);
  await waitForEmptyOutbox();
  expect(screen.getAllByText('Do you have a car?')).toHaveLength(1);
});

it('keeps a failed message after the user leaves the thread', async () => {
  const { device, path } = await openThread();
  failNextRequest(device, `POST ${path}`);
  await sendText('Do you have a car?');
  await screen.findByText('Not sent');

  await pressButton(/Welder MIG\/MAG/);
  await pressButton('Messages');

  expect(await screen.findByText('Not sent')).toBeVisible();
});

it('keeps a failed message through a restart', async () => {
  const { company, device, path, unmount } = await openThread();
  failNextRequest(device, `POST ${path}`);
  await sendText('Do you have a car?');
  await waitForStoredCache(device, company, 'Do you have a car?');
  await unmount();

  await renderApp(server, { device, path });

  expect(await screen.findByText('Not sent')).toBeVisible();
});

it('removes the composer when the applicant has withdrawn in the meantime', async () => {
  const { application, tradesperson } = await openThread();
  await setApplicationStatus(tradesperson, application, 'withdrawn');

  await sendText('Do you have a car?');

  await waitFor(() => expect(screen.queryByLabelText('Write a message')).toBeNull());
});

it('removes the reply buttons of an answered question', async () => {
  await openThread({ template: 'ask_tools' });

  await pressButton('Bring your own');

  await screen.findByText('Please bring your own tools.');
  await waitForEmptyOutbox();
  expect(screen.queryByRole('button', { name: 'We provide it' })).toBeNull();
});

it('answers the question on pay with an amount in the offer’s currency', async () => {
  await openThread({ template: 'ask_pay' });

  await pressButton('State the pay');
  await fillField('Amount', '32,50');
  await pressButton('Send');

  await screen.findByText(/^We offer/);
  await waitForEmptyOutbox();
  expect(screen.getByText('We offer 32.50 zł/hour gross.')).toBeVisible();
});

it('requires an amount in the answer on pay', async () => {
  await openThread({ template: 'ask_pay' });

  await pressButton('State the pay');
  await pressButton('Send');

  expect(await screen.findByText('This field is required.')).toBeVisible();
});

it('asks for a qualification’s document', async () => {
  const { application, tradesperson } = await openThread();

  await pressButton('Ready messages');
  await pressButton('Ask for a document');
  await pickOption('Licence or certificate', 'First aid training');
  await pressButton('Send');

  await waitForMessages(tradesperson, application, [{ parameters: { qualification: 'first_aid' } }]);
});

it('marks the messages of an open thread as read', async () => {
  const { application, company } = await openThread({ text: 'Mam samochód.' });

  await waitFor(async () => expect((await getApplication(company, application)).unreadMessageCount).toBe(0));
});

it('leaves the messages unread while the preview omits one of them', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  for (const text of ['First', 'Second', 'Third']) {
    await createMessage(company, application, { text });
  }

  const { device } = await renderApp(server, { user: tradesperson, path: `/applications/${application.id}` });

  await screen.findByRole('button', { name: '3 new messages' });
  expect(device.requests).not.toContain(`POST /applications/${application.id}/messages/read`);
});

it('clears the unread count once the messages have been shown', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  await createMessage(company, application);
  await renderApp(server, { user: tradesperson, path: '/applications' });

  await pressButton(/1 new message/);
  await waitFor(async () => expect((await getApplication(tradesperson, application)).unreadMessageCount).toBe(0));
  await navigateBack();

  await waitFor(() => expect(screen.queryByText('1 new message')).toBeNull());
});
