import { qualificationCodeSchema } from '@fach/domain/qualifications/qualification-schemas';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { createDocument } from '../../../test/factories/file-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { addQualification } from '../../../test/factories/qualification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();
const CODES = qualificationCodeSchema.options;
let tradesperson;

async function listQualifications() {
  return (await tradesperson.client.get('/me/qualifications')).body.items;
}

beforeEach(async () => {
  tradesperson = await createTradesperson(server);
});

it('stores the expiry date, the scope and the document', async () => {
  const document = await createDocument(tradesperson);
  const input = { validUntil: '2030-09-12', scopeText: '141 T BW FM5 H-L045', documentId: document.id };

  await addQualification(tradesperson, 'iso_9606_1_141', input);

  expect(await listQualifications()).toEqual([{ code: 'iso_9606_1_141', ...input }]);
});

it('replaces the qualification with the same code', async () => {
  await addQualification(tradesperson, 'vt2', { validUntil: '2020-01-01', scopeText: 'w' });

  await addQualification(tradesperson, 'vt2', { validUntil: '2035-01-01' });

  expect(await listQualifications()).toMatchObject([{ validUntil: '2035-01-01', scopeText: null }]);
});

it("deletes only the caller's qualification with that code", async () => {
  const otherTradesperson = await createTradesperson(server);
  await addQualification(tradesperson, 'vt2');
  await addQualification(tradesperson, 'adr');

  await tradesperson.client.delete('/me/qualifications/vt2');
  await otherTradesperson.client.delete('/me/qualifications/adr');

  expect(await listQualifications()).toMatchObject([{ code: 'adr' }]);
});

it('keeps a qualification when its document is deleted', async () => {
  const document = await createDocument(tradesperson);
  await addQualification(tradesperson, 'vt2', { documentId: document.id });

  await tradesperson.client.delete(`/documents/${document.id}`);

  expect(await listQualifications()).toMatchObject([{ code: 'vt2', documentId: null }]);
});

it.each([
  ['code', 'unknown_code', {}],
  ['validUntil', 'vt2', { validUntil: '2030-02-30' }],
  ['scopeText', 'vt2', { scopeText: 'a'.repeat(121) }],
])('returns a field error for an invalid %s', async (expectedPath, code, input) => {
  const response = await tradesperson.client.put(`/me/qualifications/${code}`, input);

  expect(response.body).toMatchObject({ status: 400, errors: [{ path: expectedPath }] });
});

it("returns 404 for another account's document", async () => {
  const document = await createDocument(await createTradesperson(server));

  const response = await tradesperson.client.put('/me/qualifications/vt2', { documentId: document.id });

  expect(response.status).toBe(404);
});

it('returns 403 to a company', async () => {
  const company = await createCompany(server);

  expect((await company.client.put('/me/qualifications/vt2', {})).status).toBe(403);
});

describe('the limit of 50', () => {
  beforeEach(async () => {
    for (const code of CODES.slice(0, 49)) await addQualification(tradesperson, code);
  });

  it('admits one of three parallel requests', async () => {
    const requests = CODES.slice(49, 52).map((code) => tradesperson.client.put(`/me/qualifications/${code}`, {}));

    const refusals = (await Promise.all(requests)).filter((response) => response.status !== 200);

    expect(refusals).toMatchObject(Array(2).fill({ body: { code: 'limit_reached', limit: 50 } }));
  });

  it('allows a renewal at the limit', async () => {
    await addQualification(tradesperson, CODES[49]);

    const response = await tradesperson.client.put(`/me/qualifications/${CODES[0]}`, { validUntil: '2035-01-01' });

    expect(response.status).toBe(200);
  });
});
