import { expect, it } from 'vitest';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { createEntry } from '../../../test/factories/entry-factories.ts';
import { createDocument } from '../../../test/factories/file-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createCandidate } from '../../../test/factories/profile-factories.ts';
import { addQualification } from '../../../test/factories/qualification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function openAsNewCompany(candidate) {
  const { client } = await createCompany(server);
  return getSuccessBody(client.get(`/candidates/${candidate.id}`));
}

it('returns the contact details', async () => {
  const contactDetails = { email: 'marek@example.com', phone: '+48600123456' };

  expect(await openAsNewCompany(await createCandidate(server, contactDetails))).toMatchObject(contactDetails);
});

it('returns the entries', async () => {
  const candidate = await createCandidate(server);
  const experienceEntries = [await createEntry(candidate, 'experience')];
  const educationEntries = [await createEntry(candidate, 'education')];

  expect(await openAsNewCompany(candidate)).toMatchObject({ experienceEntries, educationEntries });
});

it.each([
  [false, expect.any(String)],
  [true, null],
])(
  'returns a qualification’s documentId unless requiresApplication hides it: %s',
  async (requiresApplication, expectedDocumentId) => {
    const candidate = await createCandidate(server);
    const document = await createDocument(candidate, { requiresApplication });
    await addQualification(candidate, 'udt_forklift', { documentId: document.id });

    expect((await openAsNewCompany(candidate)).qualifications).toMatchObject([{ documentId: expectedDocumentId }]);
  },
);

it.each([
  ['no entries', [], 0],
  ['one calendar year', [{ startDate: '2021-01-01', endDate: '2021-12-31' }], 1],
  ['an ongoing entry', [{ startDate: '2026-06-01', endDate: null }], 3],
  ['an entry that ends in the future', [{ startDate: '2028-01-01', endDate: '2040-01-01' }], 2],
  [
    'overlapping entries',
    [
      { startDate: '2010-01-01', endDate: '2014-01-01' },
      { startDate: '2012-01-01', endDate: '2015-01-01' },
    ],
    5,
  ],
  [
    'entries with a gap',
    [
      { startDate: '2010-01-01', endDate: '2011-01-01' },
      { startDate: '2020-01-01', endDate: '2021-01-01' },
    ],
    2,
  ],
])('counts experienceYears for %s', async (_name, periods, expectedYears) => {
  server.clock.setNow('2030-01-10T12:00:00Z');
  const candidate = await createCandidate(server);
  await Promise.all(periods.map((period) => createEntry(candidate, 'experience', period)));

  expect((await openAsNewCompany(candidate)).experienceYears).toBe(expectedYears);
});
