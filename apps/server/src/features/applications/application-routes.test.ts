import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createApplication,
  getApplication,
  setApplicationStatus,
} from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { listNotifications } from '../../../test/factories/notification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

describe('GET /applications/:id', () => {
  it('leaves openedAt null until the company requests the application', async () => {
    const { application, company, offer, tradesperson } = await createApplication(server);
    await company.client.get(`/offers/${offer.id}/applications`);

    expect((await getApplication(tradesperson, application)).openedAt).toBeNull();
  });

  it('shows the tradesperson the time of the company’s first request', async () => {
    const { application, company, tradesperson } = await createApplication(server);
    const { openedAt } = await getApplication(company, application);
    server.clock.advanceTime({ hours: 1 });
    await getApplication(company, application);

    expect(openedAt).not.toBeNull();
    expect((await getApplication(tradesperson, application)).openedAt).toBe(openedAt);
  });

  it('marks the application’s status notification as read', async () => {
    const { application, company } = await createApplication(server);

    await getApplication(company, application);

    expect(await listNotifications(company)).toMatchObject([{ readAt: expect.any(String) }]);
  });
});

describe('PATCH /applications', () => {
  it('changes the others when one applicant has withdrawn', async () => {
    const { application, company, offer } = await createApplication(server);
    const { application: withdrawnApplication } = await createApplication(server, {
      company,
      offer,
      status: 'withdrawn',
    });

    const response = await company.client.patch('/applications', {
      applicationIds: [withdrawnApplication.id, application.id],
      status: 'shortlisted',
    });

    expect(response.body.items).toContainEqual({ id: application.id, status: 'shortlisted' });
    expect(response.body.items).toContainEqual({ id: withdrawnApplication.id, status: 'withdrawn' });
  });

  it('notifies once of a repeated request', async () => {
    const { application, company, tradesperson } = await createApplication(server);
    const update = { applicationIds: [application.id], status: 'rejected' };

    await Promise.all([company.client.patch('/applications', update), company.client.patch('/applications', update)]);

    expect(await listNotifications(tradesperson)).toHaveLength(1);
  });

  it('ignores another company’s application', async () => {
    const { application, tradesperson } = await createApplication(server);
    const otherCompany = await createCompany(server);

    const response = await otherCompany.client.patch('/applications', {
      applicationIds: [application.id],
      status: 'rejected',
    });

    expect(response.body.items).toEqual([]);
    expect((await getApplication(tradesperson, application)).status).toBe('submitted');
  });

  it.each([
    [100, 'rejected', 200],
    [101, 'rejected', 400],
    [1, 'accepted', 400],
  ])('for %i ids and status %s, returns %i', async (length, status, expectedStatus) => {
    const company = await createCompany(server);
    const applicationIds = Array.from({ length }, () => randomUUID());

    expect((await company.client.patch('/applications', { applicationIds, status })).status).toBe(expectedStatus);
  });
});

describe('PUT /applications/:id/note', () => {
  function putNote(user, application, text) {
    return user.client.put(`/applications/${application.id}/note`, { text });
  }

  it('adds the note to the company’s applicant list', async () => {
    const { application, company, offer } = await createApplication(server);
    await putNote(company, application, 'Renews SCC');

    const response = await company.client.get(`/offers/${offer.id}/applications`);

    expect(response.body.items).toMatchObject([{ note: 'Renews SCC' }]);
  });

  it('keeps the note out of the tradesperson’s responses', async () => {
    const { application, company, tradesperson } = await createApplication(server);
    await putNote(company, application, 'Renews SCC');

    const responseBodies = [
      (await tradesperson.client.get('/applications')).body,
      await getApplication(tradesperson, application),
      await setApplicationStatus(tradesperson, application, 'withdrawn'),
    ];

    expect(JSON.stringify(responseBodies)).not.toContain('Renews SCC');
  });

  it('deletes the note for blank text', async () => {
    const { application, company } = await createApplication(server);
    await putNote(company, application, 'Renews SCC');

    expect((await putNote(company, application, ' ')).body.note).toBeNull();
  });

  it.each([
    [2000, 200],
    [2001, 400],
  ])('for %i characters, returns %i', async (length, expectedStatus) => {
    const { application, company } = await createApplication(server);

    expect((await putNote(company, application, 'ż'.repeat(length))).status).toBe(expectedStatus);
  });

  it('returns 404 to another company and stores nothing', async () => {
    const { application, company } = await createApplication(server);

    const response = await putNote(await createCompany(server), application, 'Renews SCC');

    expect(response.status).toBe(404);
    expect((await getApplication(company, application)).note).toBeNull();
  });
});
