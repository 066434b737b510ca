import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createApplication, setApplicationStatus } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { createMessage, listMessages } from '../../../test/factories/message-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

const CALL_PROPOSAL = { template: 'propose_call', parameters: { date: '2099-01-12', time: '16:00' } };
const PAY = { minAmount: 2150, maxAmount: null, currency: 'EUR', period: 'hour', basis: 'gross' };

function postMessage(sender, application, content = { text: 'Hallo' }) {
  return sender.client.post(`/applications/${application.id}/messages`, content);
}

it('returns 201 and the trimmed text', async () => {
  const { application, company } = await createApplication(server);

  const response = await postMessage(company, application, { text: ' Grüß Gott ' });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ senderId: company.id, text: 'Grüß Gott', template: null, parameters: null });
});

it.each([CALL_PROPOSAL, { template: 'reply_pay', parameters: PAY }, { template: 'ask_start_date' }])(
  'stores $template as a code with parameters',
  async (content) => {
    const { application, company, tradesperson } = await createApplication(server);

    await postMessage(company, application, content);

    expect(await listMessages(tradesperson, application)).toMatchObject([{ ...content, text: null }]);
  },
);

it('accepts a text of 2,000 characters', async () => {
  const { application, company } = await createApplication(server);

  expect((await postMessage(company, application, { text: 'ż'.repeat(2000) })).status).toBe(201);
});

it.each([
  ['text', 'required', {}],
  ['text', 'required', { text: '  ' }],
  ['text', 'too_long', { text: 'ż'.repeat(2001) }],
  ['template', 'invalid', { template: 'unknown' }],
  ['template', 'invalid', { template: 'ask_accommodation' }],
  ['parameters.time', 'invalid', { ...CALL_PROPOSAL, parameters: { date: '2099-01-12', time: '25:00' } }],
  ['parameters.date', 'date_in_past', { template: 'propose_start_date', parameters: { date: '2020-01-01' } }],
  ['parameters.qualification', 'invalid', { template: 'request_document', parameters: { qualification: 'passport' } }],
])('returns 400 with field error %s: %s', async (path, code, content) => {
  const { application, company } = await createApplication(server);

  const response = await postMessage(company, application, content);

  expect(response.body).toMatchObject({ status: 400, errors: [{ path, code }] });
});

it('creates one message and one notification for concurrent requests with one id', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  const content = { id: randomUUID(), text: 'Hallo' };

  await Promise.all([createMessage(company, application, content), createMessage(company, application, content)]);

  expect(await listMessages(tradesperson, application)).toHaveLength(1);
  expect(await listNotifications(tradesperson)).toMatchObject([
    { data: { type: 'message', applicationId: application.id } },
  ]);
});

it('returns the stored message for a repeated request after the thread has closed', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  const { id, text } = await createMessage(company, application);
  await setApplicationStatus(tradesperson, application, 'withdrawn');

  expect((await postMessage(company, application, { id, text })).status).toBe(201);
});

it('returns 404 for the id of the other party’s message', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  const { id } = await createMessage(company, application);

  expect((await postMessage(tradesperson, application, { id, text: 'Tak' })).status).toBe(404);
});

it.each(['withdrawn', 'rejected'])('returns 409 when the application is %s', async (status) => {
  const { application, company } = await createApplication(server, { status });

  expect((await postMessage(company, application)).body).toMatchObject({ status: 409, code: 'thread_closed' });
});

it('keeps the thread open after acceptance', async () => {
  const { application, tradesperson } = await createApplication(server, { status: 'accepted' });

  expect((await postMessage(tradesperson, application)).status).toBe(201);
});

it('returns 409 after the other party has deleted its account', async () => {
  const { application, company, tradesperson } = await createApplication(server, { status: 'accepted' });
  await company.client.delete('/me');

  expect((await postMessage(tradesperson, application)).body.code).toBe('thread_closed');
});

it('returns 404 to another company', async () => {
  const { application } = await createApplication(server);

  expect((await postMessage(await createCompany(server), application)).status).toBe(404);
});

it('refuses the 501st message of a day', async () => {
  const { application, company } = await createApplication(server);
  await createMessage(company, application);
  await server.database
    .updateTable('rateLimitCounters')
    .set({ usedCount: 499 })
    .where('name', '=', 'messages_per_day')
    .execute();
  await createMessage(company, application);

  expect((await postMessage(company, application)).body).toMatchObject({ code: 'rate_limited', limit: 500 });
});
