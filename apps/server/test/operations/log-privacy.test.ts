import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { expect, it, onTestFinished } from 'vitest';
import { createUnsubscribeUrl } from '../../src/features/notifications/unsubscribe-links.ts';
import { createApplication } from '../factories/application-factories.ts';
import { createLink } from '../factories/file-factories.ts';
import { createMessage } from '../factories/message-factories.ts';
import { reportOffer } from '../factories/moderation-factories.ts';
import { registerPushToken } from '../factories/notification-factories.ts';
import { createOffer } from '../factories/offer-factories.ts';
import { createPopulatedAccounts, TEXT_MARKERS } from '../factories/populated-account-factories.ts';
import { startIngestionServer } from '../start-ingestion-server.ts';
import { startSmtpServer } from '../start-smtp-server.ts';
import { createDeployment } from './create-deployment.ts';

const PRIVATE_DATA_PATTERNS = {
  emailAddress: /\S{1,64}@example\.com/g,
  // Excludes a JSON number, such as a process id, and a part of a decimal, a path or a host name.
  signInCode: /(?<=[ "=])\d{6}\b/g,
  signedToken: /eyJ[\w.-]+/g,
  linkSignature: /[0-9a-f]{64}/g,
  pushToken: /PushToken\[.*?\]/g,
  userText: new RegExp(Object.values(TEXT_MARKERS).join('|'), 'g'),
};

/** Starts the API and the worker at the most verbose log level. `readOutput` stops them, which flushes their reports. */
async function startMonitoredDeployment({ apiVariables, workerVariables } = {}) {
  const sentryServer = await startIngestionServer();
  onTestFinished(() => sentryServer.stopServer());
  const deployment = await createDeployment({
    variables: { LOG_LEVEL: 'trace', SENTRY_DSN: sentryServer.sentryDsn },
  });
  const [api, worker] = await Promise.all([deployment.startApi(apiVariables), deployment.startWorker(workerVariables)]);

  async function readOutput() {
    await Promise.all([api.stopProcess(), worker.stopProcess()]);
    return {
      logs: [...api.outputLines, ...worker.outputLines].join('\n'),
      reports: JSON.stringify(sentryServer.listSentryEvents()),
    };
  }
  return { ...deployment, clock: { getNow: () => new Date() }, worker, readOutput };
}

function findPrivateData({ logs, reports }) {
  return Object.values(PRIVATE_DATA_PATTERNS).flatMap((pattern) => `${logs}\n${reports}`.match(pattern) ?? []);
}

it('records no private data when every feature is used', async () => {
  const deployment = await startMonitoredDeployment();
  const { tradesperson } = await createPopulatedAccounts(deployment);
  const downloadLink = await createLink(tradesperson, '/me/cv');
  const unsubscribeUrl = createUnsubscribeUrl(deployment.environment, tradesperson.id, 'en');

  await tradesperson.client.get(`/offers?searchText=${TEXT_MARKERS.tradesperson}`);
  for (const { pathname } of [new URL(downloadLink.url), new URL(unsubscribeUrl)]) {
    await tradesperson.client.get(pathname);
    await tradesperson.client.get(`${pathname}/unknown`);
    await tradesperson.client.get(`${pathname}%zz`);
  }

  const output = await deployment.readOutput();
  expect(output.logs).toContain('/files/:token');
  expect(findPrivateData(output)).toEqual([]);
});

it.each([
  ['the row', 'false', 'violates check constraint'],
  ['a value', 'text::integer > 0', 'invalid input syntax'],
])('records no private data when a database error quotes %s', async (_subject, condition, expectedMessage) => {
  const deployment = await startMonitoredDeployment();
  const { application, company } = await createApplication(deployment);
  await sql`alter table messages add check (${sql.raw(condition)})`.execute(deployment.database);

  await company.client.post(`/applications/${application.id}/messages`, { text: TEXT_MARKERS.company });

  const output = await deployment.readOutput();
  expect(output.reports).toContain(expectedMessage);
  expect(findPrivateData(output)).toEqual([]);
});

it('records no private data when the mail server’s error quotes the sign-in email', async () => {
  const smtpServer = await startSmtpServer({
    onData: async (stream, _session, callback) =>
      callback(new Error(`spam in ${(await simpleParser(stream)).subject}`)),
  });
  const deployment = await startMonitoredDeployment({ apiVariables: { SMTP_URL: smtpServer.url } });

  await deployment.createClient().post('/auth/challenges', { email: 'marek@example.com', locale: 'en' });

  const output = await deployment.readOutput();
  expect(output.logs).toContain('mail_unavailable');
  expect(findPrivateData(output)).toEqual([]);
});

it('records no private data when a job fails with an error that quotes the recipient', async () => {
  const reporterEmail = 'reporter@example.com';
  const smtpError = Object.assign(new Error(`mailbox <${reporterEmail}> is busy`), { responseCode: 450 });
  const smtpServer = await startSmtpServer({ onRcptTo: (_address, _session, callback) => callback(smtpError) });
  const deployment = await startMonitoredDeployment({ workerVariables: { SMTP_URL: smtpServer.url } });

  await reportOffer(deployment, await createOffer(deployment), { reporterEmail, details: TEXT_MARKERS.tradesperson });
  await deployment.worker.waitForOutput(/is busy/);

  const output = await deployment.readOutput();
  expect(output.reports).toContain('is busy');
  expect(findPrivateData(output)).toEqual([]);
});

it('records no private data when the push service’s error quotes the request', async () => {
  const deployment = await startMonitoredDeployment();
  deployment.expoServer.handleRequest = (request) => ({ status: 500, body: request });
  const { application, company, tradesperson } = await createApplication(deployment);
  await registerPushToken(tradesperson);

  await createMessage(company, application, { text: TEXT_MARKERS.company });
  await deployment.worker.waitForOutput(/push request failed/);

  expect(findPrivateData(await deployment.readOutput())).toEqual([]);
});
