import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import { beforeEach, expect, it } from 'vitest';
import { createTestImage } from '../create-test-image.ts';
import { createCompany } from '../factories/company-factories.ts';
import { postDocument, putCv, putLogo } from '../factories/file-factories.ts';
import { createTradesperson } from '../factories/profile-factories.ts';
import { createBlankPng } from './create-blank-png.ts';
import { createDeployment } from './create-deployment.ts';

const MIB = 1024 * 1024;
const MAX_BODY_BYTES = 128 * 1024;
const MAX_FILE_BYTES = 10 * MIB;
/** A process decodes one large image at a time, in up to about 530 MB. */
const MAX_MEMORY_GROWTH_BYTES = 1024 * MIB;
const FILE_TOO_LARGE = { status: 413, body: { code: 'file_too_large', limit: MAX_FILE_BYTES } };
const TOO_MANY_PIXELS = { status: 413, body: { errors: [{ code: 'too_many_pixels', limit: 50 }] } };

let deployment;

/** RLIMIT_DATA also limits buffers and the image decoder, which `--max-old-space-size` does not. */
async function capMemory(pid) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  const initialBytes = Number(/VmData:\s+(\d+) kB/.exec(status)[1]) * 1024;
  execFileSync('prlimit', [`--pid=${pid}`, `--data=${initialBytes + MAX_MEMORY_GROWTH_BYTES}`]);
}

function sendAtAndPastLimit(limit, sendRequest) {
  return Array.fromAsync([limit, limit + 1], sendRequest);
}

beforeEach(async () => {
  deployment = await createDeployment();
  const api = await deployment.startApi();
  await capMemory(api.pid);
});

it('limits a JSON body to 128 KiB', async () => {
  const input = { email: 'marek@example.com', locale: 'en', padding: '' };

  const responses = await sendAtAndPastLimit(MAX_BODY_BYTES, (sizeBytes) => {
    const padding = 'x'.repeat(sizeBytes - JSON.stringify(input).length);
    return deployment.createClient().post('/auth/challenges', { ...input, padding });
  });

  expect(responses).toMatchObject([{ status: 201 }, { status: 413, body: { limit: MAX_BODY_BYTES } }]);
});

it.each([
  ['document', postDocument, 201],
  ['CV', putCv, 200],
])('limits a %s to 10 MiB', async (_kind, uploadFile, expectedStatus) => {
  const tradesperson = await createTradesperson(deployment);

  const responses = await sendAtAndPastLimit(MAX_FILE_BYTES, (sizeBytes) =>
    uploadFile(tradesperson, { content: createSamplePdf('Sample', sizeBytes) }),
  );

  expect(responses).toMatchObject([{ status: expectedStatus }, FILE_TOO_LARGE]);
});

it('limits a logo to 10 MiB', async () => {
  const company = await createCompany(deployment);

  const responses = await sendAtAndPastLimit(MAX_FILE_BYTES, (sizeBytes) =>
    putLogo(company, Buffer.concat([createBlankPng(200, 200)], sizeBytes)),
  );

  expect(responses).toMatchObject([{ status: 200 }, FILE_TOO_LARGE]);
});

it('limits an image to 50 megapixels', async () => {
  const tradesperson = await createTradesperson(deployment);

  const responses = await sendAtAndPastLimit(5000, (height) =>
    postDocument(tradesperson, { content: createBlankPng(10_000, height) }),
  );

  expect(responses).toMatchObject([{ status: 201 }, TOO_MANY_PIXELS]);
});

it('refuses a file of 50 kB that decodes to 400 megapixels', async () => {
  const content = createBlankPng(20_000, 20_000);

  const responses = [
    await postDocument(await createTradesperson(deployment), { content }),
    await putLogo(await createCompany(deployment), content),
  ];

  expect(responses).toMatchObject([TOO_MANY_PIXELS, TOO_MANY_PIXELS]);
});

it('accepts concurrent uploads of 50-megapixel images that are decoded whole', async () => {
  const content = await createTestImage(10_000, 5000)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const tradesperson = await createTradesperson(deployment);

  const responses = await Promise.all(Array.from({ length: 4 }, () => postDocument(tradesperson, { content })));

  expect(responses).toMatchObject(Array(4).fill({ status: 201 }));
});
