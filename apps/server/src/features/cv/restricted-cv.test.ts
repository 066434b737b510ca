import { describe, expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { createCv, createDocument } from '../../../test/factories/file-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

const VISIBLE = { isListed: true, linkStatus: 200 };
const HIDDEN = { isListed: false, linkStatus: 404 };

function restrictDocument(tradesperson, document) {
  return getSuccessBody(tradesperson.client.patch(`/documents/${document.id}`, { requiresApplication: true }));
}

async function getCvAccess(company, tradesperson) {
  const candidate = await getSuccessBody(company.client.get(`/candidates/${tradesperson.id}`));
  const linkResponse = await company.client.post(`/candidates/${tradesperson.id}/cv/download-link`);
  return { isListed: candidate.cv !== null, linkStatus: linkResponse.status };
}

describe('a stored CV that lists a document restricted since', () => {
  async function createRestrictedCv() {
    const tradesperson = await createTradesperson(server, { visibleInSearch: true });
    const document = await createDocument(tradesperson);
    const { contentHash } = await createCv(tradesperson);
    await restrictDocument(tradesperson, document);
    return { tradesperson, document, contentHash };
  }

  it('is hidden from a company without an application', async () => {
    const { tradesperson } = await createRestrictedCv();

    expect(await getCvAccess(await createCompany(server), tradesperson)).toEqual(HIDDEN);
  });

  it('is visible to a company applied to', async () => {
    const { tradesperson } = await createRestrictedCv();

    const { company } = await createApplication(server, { tradesperson });

    expect(await getCvAccess(company, tradesperson)).toEqual(VISIBLE);
  });

  it('is visible again once it is replaced', async () => {
    const { tradesperson } = await createRestrictedCv();

    await createCv(tradesperson);

    expect(await getCvAccess(await createCompany(server), tradesperson)).toEqual(VISIBLE);
  });

  it('stays hidden when its replacement was printed before the restriction', async () => {
    const { tradesperson, contentHash } = await createRestrictedCv();

    await createCv(tradesperson, { contentHash });

    expect(await getCvAccess(await createCompany(server), tradesperson)).toEqual(HIDDEN);
  });

  it('stays outdated after the restriction is removed', async () => {
    const { tradesperson, document } = await createRestrictedCv();

    await getSuccessBody(tradesperson.client.patch(`/documents/${document.id}`, { requiresApplication: false }));

    expect((await getSuccessBody(tradesperson.client.get('/me/cv'))).file.isOutdated).toBe(true);
  });
});

it('keeps a CV visible that is older than the restricted document', async () => {
  const tradesperson = await createTradesperson(server, { visibleInSearch: true });
  await createCv(tradesperson);
  server.clock.advanceTime({ minutes: 1 });

  await restrictDocument(tradesperson, await createDocument(tradesperson));

  expect(await getCvAccess(await createCompany(server), tradesperson)).toEqual(VISIBLE);
});

it('keeps a CV visible when the document was already restricted', async () => {
  const tradesperson = await createTradesperson(server, { visibleInSearch: true });
  const document = await createDocument(tradesperson, { requiresApplication: true });
  await createCv(tradesperson);

  await restrictDocument(tradesperson, document);

  expect(await getCvAccess(await createCompany(server), tradesperson)).toEqual(VISIBLE);
});
