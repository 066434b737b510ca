import { expect } from 'vitest';
import { getSuccessBody } from '../factories/get-success-body.ts';
import {
  canInteract,
  hasApplicationAccess,
  hasProfileAccess,
  hasSearchAccess,
  listApplications,
  STATUSES,
} from './hiring-model.ts';

async function isGranted(responsePromise) {
  const { status } = await responsePromise;
  expect([200, 403, 404]).toContain(status);
  return status === 200;
}

async function isListed(responsePromise, id) {
  return (await isGranted(responsePromise)) && (await responsePromise).body.items.some((item) => item.id === id);
}

async function checkCandidateAccess(model, parties) {
  const { client } = parties.company;
  const { id, document, restrictedDocument } = parties.tradesperson;
  const canViewProfile = hasProfileAccess(model, parties);

  expect({
    search: await isListed(client.get('/candidates'), id),
    savedList: await isListed(client.get('/saved-candidates'), id),
    profile: await isGranted(client.get(`/candidates/${id}`)),
    cv: await isGranted(client.post(`/candidates/${id}/cv/download-link`)),
    document: await isGranted(client.post(`/documents/${document.id}/download-link`)),
    restrictedDocument: await isGranted(client.post(`/documents/${restrictedDocument.id}/download-link`)),
  }).toEqual({
    search: hasSearchAccess(model, parties),
    savedList: canViewProfile,
    profile: canViewProfile,
    cv: canViewProfile,
    document: canViewProfile,
    restrictedDocument: hasApplicationAccess(model, parties),
  });
}

function getExpectedApplication(model, application, user) {
  const { statuses, messages, tradesperson } = application;
  const canViewProfile = hasProfileAccess(model, application);
  return {
    status: statuses.at(-1),
    // The model records only legal transitions.
    events: statuses.map((toStatus, index) => ({ fromStatus: statuses[index - 1] ?? null, toStatus })),
    unreadMessageCount: canInteract(model, application)
      ? messages.filter(({ sender, isRead }) => sender !== user && !isRead).length
      : 0,
    coverNote: user === tradesperson || canViewProfile ? 'Cover note' : null,
    candidate: user !== tradesperson && canViewProfile ? { id: tradesperson.id } : null,
  };
}

export async function checkApplication(model, application, user) {
  const { client } = user;
  const path = `/applications/${application.id}`;
  const isActiveParty = application[user.role] === user && !model.suspendedUserIds.has(user.id);
  const responsePromise = client.get(path);

  expect({
    application: await isGranted(responsePromise),
    messages: await isGranted(client.get(`${path}/messages`)),
    attachedCv: await isGranted(client.post(`${path}/cv/download-link`)),
  }).toEqual({
    application: isActiveParty,
    messages: isActiveParty && canInteract(model, application),
    attachedCv: isActiveParty && (user.role === 'tradesperson' || hasProfileAccess(model, application)),
  });
  if (isActiveParty) {
    expect((await responsePromise).body).toMatchObject(getExpectedApplication(model, application, user));
  }
}

/** Checks what one company and one tradesperson can read of each other. */
export async function checkParties(model, parties) {
  await checkCandidateAccess(model, parties);
  for (const application of listApplications(model, parties)) {
    await checkApplication(model, application, parties.company);
    await checkApplication(model, application, parties.tradesperson);
  }
}

export async function checkApplicantCounts(model, company) {
  const { items: offers } = await getSuccessBody(company.client.get('/me/offers'));
  for (const { id, applicantCount } of offers) {
    const statuses = model.applications.filter(({ offer }) => offer.id === id).map((item) => item.statuses.at(-1));
    const countsByStatus = await getSuccessBody(company.client.get(`/offers/${id}/application-counts`));

    expect(applicantCount).toBe(statuses.length);
    expect(countsByStatus).toEqual(
      Object.fromEntries(STATUSES.map((status) => [status, statuses.filter((item) => item === status).length])),
    );
  }
}

export async function checkApplicationList(model, user) {
  const { items } = await getSuccessBody(user.client.get('/applications'));
  const expectedItems = model.applications.filter((application) => application[user.role] === user);

  expect(items.map(({ id }) => id).sort()).toEqual(expectedItems.map(({ id }) => id).sort());
}

async function listAllNotifications(user, query = '') {
  const { items, nextCursor } = await getSuccessBody(user.client.get(`/notifications${query}`));
  return nextCursor ? [...items, ...(await listAllNotifications(user, `?cursor=${nextCursor}`))] : items;
}

export async function checkUnreadCount(user) {
  const { unreadCount } = await getSuccessBody(user.client.get('/notifications/unread-count'));

  expect((await listAllNotifications(user)).filter(({ readAt }) => readAt === null)).toHaveLength(unreadCount);
}
