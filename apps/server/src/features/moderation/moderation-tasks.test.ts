import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../test/factories/company-factories.ts';
import {
  createOperator,
  rejectVerification,
  removeOffer,
  reportOffer,
  restoreUser,
  RESTRICTION,
  suspendUser,
  verifyCompany,
} from '../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { RecipientRefusedError } from '../../ports/mailer.ts';

const server = await setUpTestServer({ environment: { SUPPORT_EMAIL: 'support@fach.example' } });

const REPORTER_EMAIL = 'reporter@example.com';

/** Runs the due jobs, and returns the emails that they send to `address`. */
async function deliverEmails(address) {
  server.mailer.sentEmails.length = 0;
  await server.runJobs();
  return server.mailer.sentEmails.filter((email) => email.to === address);
}

async function createReportedOffer() {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company });
  const report = await reportOffer(server, offer, { reporterName: 'Jan Kot', reporterEmail: REPORTER_EMAIL });
  await server.runJobs();
  return { company, offer, report };
}

async function dismissReport(report) {
  const operator = await createOperator(server);
  await operator.submitForm(`/moderation/reports/${report.id}`, { reason: 'No fee is mentioned.' });
}

describe('the email to the affected user', () => {
  it.each([
    ['the measure, its scope and its duration', 'removed your offer permanently and in all countries'],
    ['the offer', 'Offer: Welder MIG/MAG'],
    ['the facts', RESTRICTION.reason],
    ['the cause of the review', 'The review followed a report.'],
    ['the ground', 'Violated clause of our terms: Section 4'],
    ['the use of automation', 'No automated means were used'],
    ['the means of redress', 'within six months: support@fach.example'],
  ])('states %s', async (_element, expectedText) => {
    const { company, offer } = await createReportedOffer();
    await removeOffer(server, offer);

    expect(await deliverEmails(company.email)).toMatchObject([{ text: expect.stringContaining(expectedText) }]);
  });

  it('states that no report caused the review', async () => {
    const company = await createCompany(server);
    await suspendUser(server, company);

    expect(await deliverEmails(company.email)).toMatchObject([{ text: expect.stringContaining('own initiative') }]);
  });

  it('does not identify the reporter', async () => {
    const { company, offer } = await createReportedOffer();
    await removeOffer(server, offer);

    const [email] = await deliverEmails(company.email);

    expect(email.text).not.toMatch(/Jan Kot|reporter@/);
  });

  it.each([
    ['pl', 'Fach: Zawiesiliśmy Twoje konto'],
    ['de', 'Fach: Wir haben Ihr Konto gesperrt'],
  ])('is in the language %s of a suspended user', async (locale, subject) => {
    const company = await createCompany(server, { locale });
    await suspendUser(server, company);

    expect(await deliverEmails(company.email)).toMatchObject([{ subject }]);
  });

  it('gives the reason for restoring an account', async () => {
    const company = await createCompany(server);
    await suspendUser(server, company);
    await server.runJobs();
    await restoreUser(server, company, 'We were mistaken.');

    expect(await deliverEmails(company.email)).toMatchObject([{ text: expect.stringContaining('We were mistaken.') }]);
  });

  it('announces a verification', async () => {
    const company = await createCompany(server);
    await verifyCompany(server, company);

    expect(await deliverEmails(company.email)).toMatchObject([{ subject: 'Fach: Your company is verified' }]);
  });

  it('gives the reason for rejecting a verification', async () => {
    const company = await createCompany(server);
    await rejectVerification(server, company, 'Nobody answered.');

    expect(await deliverEmails(company.email)).toMatchObject([{ text: expect.stringContaining('Nobody answered.') }]);
  });

  it('is not sent for a dismissed report', async () => {
    const { company, report } = await createReportedOffer();
    await dismissReport(report);

    expect(await deliverEmails(company.email)).toEqual([]);
  });

  it('is sent when the mail server is available again', async () => {
    const company = await createCompany(server);
    await suspendUser(server, company);
    server.mailer.error = new Error('connection refused');
    await server.runJobs();

    server.mailer.error = undefined;
    server.clock.advanceTime({ hours: 1 });

    expect(await deliverEmails(company.email)).toHaveLength(1);
  });

  it('is not retried for a refused address', async () => {
    const company = await createCompany(server);
    await suspendUser(server, company);
    server.mailer.error = new RecipientRefusedError();
    await server.runJobs();

    server.mailer.error = undefined;
    server.clock.advanceTime({ hours: 1 });

    expect(await deliverEmails(company.email)).toEqual([]);
  });
});

describe('the email to the reporter', () => {
  it('confirms a repeated report once, without the typed text', async () => {
    const offer = await createOffer(server);
    const fields = {
      reporterEmail: REPORTER_EMAIL,
      reporterName: 'Typed name',
      details: 'Typed details',
      locale: 'de',
    };
    await reportOffer(server, offer, fields);
    await reportOffer(server, offer, fields);

    expect(await deliverEmails(REPORTER_EMAIL)).toMatchObject([
      { subject: 'Fach: Wir haben Ihre Meldung erhalten', text: expect.not.stringContaining('Typed') },
    ]);
  });

  it("uses a signed-in reporter's own address and language", async () => {
    const reporter = await createTradesperson(server, { locale: 'pl' });
    await reportOffer(server, await createOffer(server), { reporter, reporterEmail: REPORTER_EMAIL });

    expect(await deliverEmails(reporter.email)).toMatchObject([{ subject: 'Fach: Otrzymaliśmy Twoje zgłoszenie' }]);
  });

  it('announces the removal of the offer', async () => {
    const { offer } = await createReportedOffer();
    await removeOffer(server, offer);

    expect(await deliverEmails(REPORTER_EMAIL)).toMatchObject([{ text: expect.stringContaining('removed the offer') }]);
  });

  it('gives the reason for a repeated dismissal once', async () => {
    const { report } = await createReportedOffer();
    await dismissReport(report);
    await dismissReport(report);

    expect(await deliverEmails(REPORTER_EMAIL)).toMatchObject([
      { text: expect.stringContaining('No fee is mentioned.') },
    ]);
  });
});

describe('purge_moderation_records', () => {
  async function purgeAfter(duration, tableName) {
    server.clock.advanceTime(duration);
    await server.runTask('purge_moderation_records');
    return server.database.selectFrom(tableName).selectAll().execute();
  }

  it.each([
    [729, 1],
    [730, 0],
  ])('leaves, %i days after the decision, %i reports', async (days, expectedCount) => {
    await dismissReport((await createReportedOffer()).report);

    expect(await purgeAfter({ days }, 'reports')).toHaveLength(expectedCount);
  });

  it('keeps an open report', async () => {
    await createReportedOffer();

    expect(await purgeAfter({ years: 3 }, 'reports')).toHaveLength(1);
  });

  it('keeps the log of a suspended account', async () => {
    await suspendUser(server, await createCompany(server));

    expect(await purgeAfter({ years: 3 }, 'moderationActions')).toHaveLength(1);
  });

  it('deletes an expired operator session', async () => {
    await createOperator(server);

    expect(await purgeAfter({ hours: 8 }, 'operatorSessions')).toEqual([]);
  });
});
