import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { notifyUser } from '../../../test/notify-user.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { RecipientRefusedError } from '../../ports/mailer.ts';

const server = await setUpTestServer();
let company;

/** Returns the digests that this run sends. */
async function sendDigestsAfter(duration) {
  const previousCount = server.mailer.sentEmails.length;
  server.clock.advanceTime(duration);
  await server.runTask('enqueue_email_digests');
  await server.runJobs();
  return server.mailer.sentEmails.slice(previousCount);
}

beforeEach(async () => {
  company = await createCompany(server, { locale: 'de' });
});

describe('the digest', () => {
  it("lists the unread notifications in one email, in the recipient's language", async () => {
    await createApplication(server, { company, status: 'withdrawn' });

    const digests = await sendDigestsAfter({ minutes: 15 });

    expect(digests).toMatchObject([{ to: company.email, subject: 'Ungelesene Mitteilungen in Fach: 2' }]);
    expect(digests[0].text).toContain('Neue Bewerbung\nMarek Sowa · Welder MIG/MAG');
  });

  it('sends one email to each recipient', async () => {
    const recipients = [company, await createCompany(server), await createCompany(server)];
    await Promise.all(recipients.map((recipient) => notifyUser(server, recipient)));

    const digests = await sendDigestsAfter({ minutes: 15 });

    expect(digests.map(({ to }) => to).sort()).toEqual(recipients.map(({ email }) => email).sort());
  });

  it('lists 20 notifications and counts the others', async () => {
    await notifyUser(server, company, { count: 23 });

    const [digest] = await sendDigestsAfter({ minutes: 15 });

    expect(digest.text).toContain('Weitere Mitteilungen: 3');
  });

  it('waits 15 minutes', async () => {
    await notifyUser(server, company);

    expect(await sendDigestsAfter({ minutes: 13 })).toEqual([]);
  });

  it('omits a read notification', async () => {
    await notifyUser(server, company);
    await company.client.post('/notifications/read', {});

    expect(await sendDigestsAfter({ minutes: 15 })).toEqual([]);
  });

  it('omits a job alert', async () => {
    await notifyUser(server, company, { data: { type: 'job_alert', offerId: randomUUID(), jobAlertId: randomUUID() } });

    expect(await sendDigestsAfter({ minutes: 15 })).toEqual([]);
  });

  it.each([{ emailDigestEnabled: false }, { disabledTypes: ['qualification_expiring'] }])(
    'respects the setting %j',
    async (settings) => {
      await company.client.patch('/me/notification-settings', settings);
      await notifyUser(server, company);

      expect(await sendDigestsAfter({ minutes: 15 })).toEqual([]);
    },
  );

  it('contains a notification once', async () => {
    await notifyUser(server, company);
    await sendDigestsAfter({ minutes: 15 });

    expect(await sendDigestsAfter({ hours: 2 })).toEqual([]);
  });

  it.each([
    [58, 0],
    [60, 1],
  ])('%i minutes after the previous one, is sent %i times', async (minutes, expectedCount) => {
    await notifyUser(server, company);
    await sendDigestsAfter({ minutes: 15 });
    await notifyUser(server, company);

    expect(await sendDigestsAfter({ minutes })).toHaveLength(expectedCount);
  });

  it.each([
    ['is sent again after a mail server failure', new Error('connection refused'), 1],
    ['is dropped when the address is refused', new RecipientRefusedError(), 0],
  ])('%s', async (_behavior, error, expectedCount) => {
    await notifyUser(server, company);
    server.mailer.error = error;
    await sendDigestsAfter({ minutes: 15 });
    server.mailer.error = undefined;

    expect(await sendDigestsAfter({ hours: 1 })).toHaveLength(expectedCount);
  });

  it('skips a user id that no longer exists', async () => {
    await notifyUser(server, { id: randomUUID() });

    await sendDigestsAfter({ minutes: 15 });

    const rows = await server.database.selectFrom('notifications').select('isEmailPending').execute();
    expect(rows).toEqual([{ isEmailPending: false }]);
  });
});

describe('the unsubscribe link', () => {
  let url;

  async function isDigestEnabled() {
    return (await company.client.get('/me/notification-settings')).body.emailDigestEnabled;
  }

  beforeEach(async () => {
    await notifyUser(server, company);
    const [digest] = await sendDigestsAfter({ minutes: 15 });
    [url] = /http\S+/.exec(digest.text);
  });

  it('shows a form on GET and changes nothing', async () => {
    const response = await server.createClient().get(url);

    expect(response.body).toContain('<button>Diese E-Mails abbestellen</button>');
    expect(await isDigestEnabled()).toBe(true);
  });

  it.each([URLSearchParams, FormData])('turns the digest off on a POST of %o', async (RequestBody) => {
    const body = new RequestBody();
    body.set('List-Unsubscribe', 'One-Click');

    await fetch(url, { method: 'POST', body });

    expect(await isDigestEnabled()).toBe(false);
  });

  it("returns 404 for another user's id", async () => {
    const otherCompany = await createCompany(server);

    const response = await server.createClient().post(url.replace(company.id, otherCompany.id));

    expect(response.status).toBe(404);
  });

  it('returns 404 after the account is deleted', async () => {
    await company.client.delete('/me');

    expect((await server.createClient().post(url)).status).toBe(404);
  });
});
