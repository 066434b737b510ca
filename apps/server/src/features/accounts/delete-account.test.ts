import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { listStoredKeys, postDocument } from '../../../test/factories/file-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { listMessages } from '../../../test/factories/message-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { createOffer, OFFER_INPUT } from '../../../test/factories/offer-factories.ts';
import { createPopulatedAccounts, TEXT_MARKERS } from '../../../test/factories/populated-account-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import {
  countBlockedStatements,
  listAccountTables,
  listUnusedUserReferences,
  searchDatabase,
} from '../../../test/inspect-database.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

const server = await setUpTestServer();

function deleteAccount(user) {
  return getSuccessBody(user.client.delete('/me'));
}

/** Runs the jobs that a deletion enqueues, and returns the tables that still hold the id or a text of `user`. */
async function findRemainingData(user) {
  server.clock.advanceTime({ minutes: 10 });
  await server.runJobs();
  return searchDatabase(server.database, [user.id, user.email, TEXT_MARKERS[user.role]].join('|'));
}

// When one of these fails, extend createPopulatedAccounts. The other tests then show what the deletion lacks.
describe('createPopulatedAccounts', () => {
  it('fills every table that holds account data', async () => {
    await createPopulatedAccounts(server);

    const filledTables = await searchDatabase(server.database, '.');

    const emptyTables = (await listAccountTables(server.database)).filter((name) => !filledTables.includes(name));
    expect(emptyTables).toEqual([]);
  });

  it('uses every foreign key to users', async () => {
    const { tradesperson, company } = await createPopulatedAccounts(server);

    expect(await listUnusedUserReferences(server.database, [tradesperson.id, company.id])).toEqual([]);
  });
});

it.each(['tradesperson', 'company'])('leaves no id, address or text of a %s in the database', async (role) => {
  const { [role]: user } = await createPopulatedAccounts(server);

  await deleteAccount(user);

  expect(await findRemainingData(user)).toEqual([]);
});

it('fails no queued job of either account', async () => {
  const { tradesperson, company } = await createPopulatedAccounts(server);

  await deleteAccount(company);
  await deleteAccount(tradesperson);
  await server.runJobs();

  expect(server.errorReporter.reports).toEqual([]);
});

it('ends every session at once', async () => {
  const user = await createUser(server);
  const { client: otherDeviceClient } = await createUser(server, { email: user.email });

  await deleteAccount(user);

  expect((await otherDeviceClient.get('/me')).status).toBe(401);
});

it('gives the same address a new, empty account', async () => {
  const user = await createTradesperson(server);
  await deleteAccount(user);

  const newUser = await createUser(server, { email: user.email });

  expect(newUser.role).toBeNull();
  expect(newUser.id).not.toBe(user.id);
});

it('deletes a suspended account', async () => {
  const user = await createTradesperson(server);
  await server.database.updateTable('users').set({ suspendedAt: server.clock.getNow() }).execute();

  expect((await user.client.delete('/me')).status).toBe(204);
});

describe('of a tradesperson', () => {
  it('removes every file but the company’s logo from the store', async () => {
    const { tradesperson } = await createPopulatedAccounts(server);
    const { logoKey } = await server.database
      .selectFrom('companyProfiles')
      .select('logoKey')
      .where('logoKey', 'is not', null)
      .executeTakeFirst();

    await deleteAccount(tradesperson);
    await server.runJobs();

    expect(await listStoredKeys(server)).toEqual([logoKey]);
  });

  it('withdraws an open application and leaves the company its timeline', async () => {
    const { application, company, tradesperson } = await createApplication(server, { status: 'shortlisted' });

    await deleteAccount(tradesperson);

    const { body } = await company.client.get(`/applications/${application.id}`);
    expect(body.events.map((event) => event.toStatus)).toEqual(['submitted', 'shortlisted', 'withdrawn']);
  });

  it('keeps a final status', async () => {
    const { company, offer, tradesperson } = await createApplication(server, { status: 'accepted' });

    await deleteAccount(tradesperson);

    const { body } = await company.client.get(`/offers/${offer.id}/applications`);
    expect(body.items).toMatchObject([{ status: 'accepted' }]);
  });

  it('keeps the company’s own messages', async () => {
    const { application, company, tradesperson } = await createPopulatedAccounts(server);

    await deleteAccount(tradesperson);

    expect(await listMessages(company, application)).toMatchObject([{ text: TEXT_MARKERS.company }]);
  });
});

describe('of a company', () => {
  it('removes its logo from the store', async () => {
    const { company, tradesperson } = await createPopulatedAccounts(server);
    await deleteAccount(tradesperson);

    await deleteAccount(company);
    await server.runJobs();

    expect(await listStoredKeys(server)).toEqual([]);
  });

  it('leaves the applicant a closed offer without a company name', async () => {
    const { application, company, offer, tradesperson } = await createApplication(server);

    await deleteAccount(company);

    const { body } = await tradesperson.client.get(`/applications/${application.id}`);
    expect(body.offer).toMatchObject({ title: offer.title, status: 'closed', company: { name: null } });
  });

  it('tells a waiting applicant that the offer has closed', async () => {
    const { company, tradesperson } = await createApplication(server);

    await deleteAccount(company);

    expect(await listNotifications(tradesperson)).toMatchObject([{ type: 'offer_closed' }]);
  });
});

describe('with a request in flight', () => {
  function waitForBlockedStatements(expectedCount) {
    return expect.poll(() => countBlockedStatements(server.database), { timeout: 15_000 }).toBe(expectedCount);
  }

  /** Pauses the first request at its write to `tableName` until the second request waits for it. */
  async function overlapRequests(tableName, sendFirstRequest, sendSecondRequest) {
    const responsePromises = await server.database.transaction().execute(async (transaction) => {
      await sql`lock table ${sql.table(tableName)} in share mode`.execute(transaction);
      const firstResponsePromise = sendFirstRequest();
      await waitForBlockedStatements(1);
      const secondResponsePromise = sendSecondRequest();
      await waitForBlockedStatements(2);
      return [firstResponsePromise, secondResponsePromise];
    });
    return (await Promise.all(responsePromises)).map((response) => response.status);
  }

  it('clears an application that was inserted before the deletion began', async () => {
    const offer = await createOffer(server);
    const user = await createTradesperson(server);

    const statuses = await overlapRequests(
      'application_events',
      () => user.client.post('/applications', { offerId: offer.id, coverNote: TEXT_MARKERS.tradesperson }),
      () => user.client.delete('/me'),
    );

    expect(statuses[1]).toBe(204);
    expect(await findRemainingData(user)).toEqual([]);
  });

  it('refuses an offer that is published during the deletion', async () => {
    const user = await createCompany(server);

    const statuses = await overlapRequests(
      'sessions',
      () => user.client.delete('/me'),
      () => user.client.post('/offers', { ...OFFER_INPUT, title: TEXT_MARKERS.company }),
    );

    expect(statuses).toEqual([204, 422]);
    expect(await findRemainingData(user)).toEqual([]);
  });

  it('refuses a job alert that is created during the deletion', async () => {
    const user = await createTradesperson(server);

    const statuses = await overlapRequests(
      'sessions',
      () => user.client.delete('/me'),
      () => user.client.post('/job-alerts', { filters: { searchText: TEXT_MARKERS.tradesperson } }),
    );

    expect(statuses).toEqual([204, 404]);
    expect(await findRemainingData(user)).toEqual([]);
  });

  it('keeps no file that is uploaded during the deletion', async () => {
    const user = await createTradesperson(server);

    const statuses = await overlapRequests(
      'sessions',
      () => user.client.delete('/me'),
      () => postDocument(user),
    );
    await server.runJobs();

    expect(statuses).toEqual([204, 404]);
    expect(await listStoredKeys(server)).toEqual([]);
  });

  it('returns 204 to both of two concurrent deletions', async () => {
    const { client } = await createTradesperson(server);

    const statuses = await overlapRequests(
      'sessions',
      () => client.delete('/me'),
      () => client.delete('/me'),
    );

    expect(statuses).toEqual([204, 204]);
  });

  it('removes a notification that a fan-out inserts after the deletion', async () => {
    const offer = await createOffer(server);
    const user = await createTradesperson(server);
    await deleteAccount(user);

    await createNotifications(server.database, server.clock.getNow(), [
      { userId: user.id, data: { type: 'job_alert', offerId: offer.id, jobAlertId: crypto.randomUUID() } },
    ]);

    expect(await findRemainingData(user)).toEqual([]);
  });
});
