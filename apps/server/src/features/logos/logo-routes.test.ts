import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createTestImage } from '../../../test/create-test-image.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { createDocument, downloadUrl, listStoredKeys, putLogo } from '../../../test/factories/file-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

/** Returns the logo's URL. */
async function createLogo(company) {
  const profile = await getSuccessBody(putLogo(company, await createTestImage(900, 300).png().toBuffer()));
  return profile.logoUrl;
}

it("shows the logo on the company's offers", async () => {
  const company = await createCompany(server);
  await createOffer(server, { company });

  const logoUrl = await createLogo(company);

  expect((await server.createClient().get('/offers')).body.items).toMatchObject([{ company: { logoUrl } }]);
});

it('serves the logo without a token, at the size that the app shows', async () => {
  const download = await downloadUrl(await createLogo(await createCompany(server)));

  expect(await sharp(download.content).metadata()).toMatchObject({ format: 'webp', width: 132, height: 132 });
});

it('marks the logo as immutable', async () => {
  const download = await downloadUrl(await createLogo(await createCompany(server)));

  expect(download.headers.get('cache-control')).toContain('immutable');
});

it('deletes the previous file when the logo is replaced', async () => {
  const company = await createCompany(server);
  await createLogo(company);

  const logoUrl = await createLogo(company);
  await server.runJobs();

  expect(await listStoredKeys(server)).toEqual([logoUrl.split('/').at(-1)]);
});

it('deletes the file when the logo is removed', async () => {
  const company = await createCompany(server);
  await createLogo(company);

  await company.client.delete('/me/company-logo');
  await server.runJobs();

  expect(await listStoredKeys(server)).toEqual([]);
});

it.each([
  ['PDF', createSamplePdf()],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
])('refuses a %s file', async (_format, content) => {
  expect((await putLogo(await createCompany(server), content)).status).toBe(415);
});

it("returns 404 for a document's file key", async () => {
  await createDocument(await createTradesperson(server));
  const [fileKey] = await listStoredKeys(server);

  expect((await server.createClient().get(`/logos/${fileKey}`)).status).toBe(404);
});
