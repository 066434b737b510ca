import { beforeEach, expect, it } from 'vitest';
import { createDocument } from '../../../test/factories/file-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { addQualification } from '../../../test/factories/qualification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();
// 60 days after 2030-03-01, and 14 days after 2030-04-16.
const VALID_UNTIL = '2030-04-30';
let tradesperson;

/** Runs the task on each of `dates`, and returns the dates of all reminders so far. */
async function sendRemindersOn(...dates) {
  for (const date of dates) {
    server.clock.setNow(`${date}T08:00:00Z`);
    await server.runTask('send_expiry_reminders');
  }
  const notifications = await listNotifications(tradesperson);
  return notifications.map((notification) => notification.createdAt.slice(0, 10)).reverse();
}

beforeEach(async () => {
  server.clock.setNow('2030-02-01T08:00:00Z');
  tradesperson = await createTradesperson(server);
});

it('reminds once at 60 days and once at 14 days', async () => {
  await addQualification(tradesperson, 'adr', { validUntil: VALID_UNTIL });
  await sendRemindersOn('2030-02-28', '2030-03-01', '2030-03-01', '2030-03-02');

  const reminderDates = await sendRemindersOn('2030-04-15', '2030-04-16', '2030-04-30');

  expect(reminderDates).toEqual(['2030-03-01', '2030-04-16']);
});

it('sends one reminder after downtime that spans both dates', async () => {
  await addQualification(tradesperson, 'adr', { validUntil: VALID_UNTIL });

  expect(await sendRemindersOn('2030-04-20')).toEqual(['2030-04-20']);
});

it('sends no reminder after the expiry', async () => {
  await addQualification(tradesperson, 'adr', { validUntil: VALID_UNTIL });

  expect(await sendRemindersOn('2030-05-01')).toEqual([]);
});

it('reminds again after a renewal', async () => {
  await addQualification(tradesperson, 'adr', { validUntil: VALID_UNTIL });
  await sendRemindersOn('2030-03-01');
  await addQualification(tradesperson, 'adr', { validUntil: '2030-06-30' });

  expect(await sendRemindersOn('2030-04-16', '2030-05-01')).toEqual(['2030-03-01', '2030-05-01']);
});

it('keeps the expiry date that a reminder was about', async () => {
  await addQualification(tradesperson, 'adr', { validUntil: VALID_UNTIL });
  await sendRemindersOn('2030-03-01');

  await addQualification(tradesperson, 'adr', { validUntil: '2035-04-30' });

  expect(await listNotifications(tradesperson)).toMatchObject([
    { data: { type: 'qualification_expiring', code: 'adr' }, body: expect.stringContaining('30 April 2030') },
  ]);
});

it('reminds of an expiring document', async () => {
  const document = await createDocument(tradesperson, { title: 'Badania lekarskie', validUntil: VALID_UNTIL });

  await sendRemindersOn('2030-03-01');

  expect(await listNotifications(tradesperson)).toMatchObject([
    {
      data: { type: 'document_expiring', documentId: document.id },
      body: 'Badania lekarskie · valid until 30 April 2030',
    },
  ]);
});

it('purges the reminder records of past dates', async () => {
  await addQualification(tradesperson, 'adr', { validUntil: VALID_UNTIL });

  await sendRemindersOn('2030-03-01', '2030-05-01');

  expect(await server.database.selectFrom('expiryReminders').selectAll().execute()).toEqual([]);
});
