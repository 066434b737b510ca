import { expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { insertCandidates } from '../../../test/factories/insert-candidates.ts';
import { verifyCompany } from '../../../test/factories/moderation-factories.ts';
import { createCandidate } from '../../../test/factories/profile-factories.ts';
import { addQualification } from '../../../test/factories/qualification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();
const SZCZECIN_ID = 3083829;

async function searchCandidates(queryString = '', company?) {
  const { client } = company ?? (await createCompany(server));
  return (await getSuccessBody(client.get(`/candidates?${queryString}`))).items;
}

it.each([
  ['trade=roofer', { trades: ['welder', 'roofer'] }],
  ['region=DE-BY', { region: 'DE-BY' }],
  ['city=LODZ', { region: 'PL-10', city: 'Łódź' }],
  ['availability=not_available', { availability: 'not_available' }],
  ['availability=available_from', { availability: 'available_from', availableFrom: '2199-01-01' }],
  ['language=de', { languages: [{ language: 'de', level: 'basic' }] }],
  ['workCountry=AT', { workCountries: ['DE', 'AT'] }],
])('filters by %s', async (queryString, matchingFields) => {
  const candidate = await createCandidate(server, matchingFields);
  await createCandidate(server, { languages: [{ language: 'pl', level: 'fluent' }], workCountries: ['PL'] });

  expect(await searchCandidates(queryString)).toMatchObject([{ id: candidate.id }]);
});

it.each(['region=DE-BY', 'language=de', 'qualification=udt_forklift'])(
  'requires %s as well as the trade',
  async (queryString) => {
    await createCandidate(server, { trades: ['roofer'], region: 'PL-22' });

    expect(await searchCandidates(`trade=roofer&${queryString}`)).toEqual([]);
  },
);

it.each([
  ['available_now', 1],
  ['available_from', 0],
])('with a passed availableFrom, availability=%s returns %i candidates', async (availability, expectedCount) => {
  server.clock.setNow('2030-01-10T12:00:00Z');
  await createCandidate(server, { availability: 'available_from', availableFrom: '2030-01-15' });
  server.clock.advanceTime({ days: 5 });

  expect(await searchCandidates(`availability=${availability}`)).toHaveLength(expectedCount);
});

it.each([50, 100])('filters by a radius of %i km across a border, and returns distanceKm', async (radiusKm) => {
  await createCandidate(server, { region: 'DE-BB', city: 'Schwedt' });
  await createCandidate(server, { region: 'DE-BE', city: 'Berlin' });

  const candidates = await searchCandidates(`localityId=${SZCZECIN_ID}&radiusKm=${radiusKm}`);

  expect(candidates).toMatchObject([{ city: 'Schwedt', distanceKm: 45 }]);
});

it('combines a radius with any one of a candidate’s trades', async () => {
  await createCandidate(server, { region: 'PL-32', city: 'Szczecin', trades: ['welder'] });
  await createCandidate(server, { region: 'PL-22', city: 'Gdańsk', trades: ['roofer'] });
  await createCandidate(server, { region: 'DE-BB', city: 'Schwedt', trades: ['welder', 'roofer'] });

  const candidates = await searchCandidates(`trade=roofer&localityId=${SZCZECIN_ID}&radiusKm=50`);

  expect(candidates).toMatchObject([{ city: 'Schwedt' }]);
});

it.each([0, 10, 25])('finds only the locality itself within %i km', async (radiusKm) => {
  await createCandidate(server, { region: 'PL-32', city: 'Szczecin' });
  await createCandidate(server, { region: 'DE-BB', city: 'Schwedt' });

  const candidates = await searchCandidates(`localityId=${SZCZECIN_ID}&radiusKm=${radiusKm}`);

  expect(candidates).toMatchObject([{ city: 'Szczecin', distanceKm: 0 }]);
});

it.each([
  ['radiusKm=50', 'localityId'],
  [`localityId=${SZCZECIN_ID}&radiusKm=201`, 'radiusKm'],
  ['qualification=unknown', 'qualification'],
  ['localityId=1&radiusKm=50', 'localityId'],
  ['cursor=abc', 'cursor'],
])('refuses the query %s', async (queryString, path) => {
  const { client } = await createCompany(server);

  expect((await client.get(`/candidates?${queryString}`)).body.errors).toMatchObject([{ path }]);
});

it.each([
  ['the same qualification', 'udt_forklift', null, ['met']],
  ['one that implies it', 'udt_forklift_specialised', null, ['met']],
  ['a comparable one', 'staplerschein', null, ['comparable']],
  ['one on its last day', 'udt_forklift', '2030-01-10', ['met']],
  ['an expired one', 'udt_forklift', '2030-01-09', []],
  ['an unrelated one', 'sep_g1_e', null, []],
])('applies the qualification filter to a holder of %s', async (_name, code, validUntil, expectedStatuses) => {
  server.clock.setNow('2030-01-10T12:00:00Z');
  await addQualification(await createCandidate(server), code, { validUntil });

  const candidates = await searchCandidates('qualification=udt_forklift');

  expect(candidates.map((candidate) => candidate.qualificationStatus)).toEqual(expectedStatuses);
});

it('lists a holder of two accepted qualifications once', async () => {
  const candidate = await createCandidate(server);
  await addQualification(candidate, 'udt_forklift');
  await addQualification(candidate, 'staplerschein');

  expect(await searchCandidates('qualification=udt_forklift')).toMatchObject([{ qualificationStatus: 'met' }]);
});

it('lists a candidate with several trades once', async () => {
  await createCandidate(server, { trades: ['welder', 'roofer'] });

  expect(await searchCandidates()).toHaveLength(1);
});

it('omits a candidate who has removed the trade', async () => {
  const { client } = await createCandidate(server, { trades: ['welder', 'roofer'] });

  await client.patch('/me/tradesperson-profile', { trades: ['welder'] });

  expect(await searchCandidates('trade=roofer')).toEqual([]);
});

it('reflects parallel changes to the profile and the qualifications', async () => {
  const candidate = await createCandidate(server);

  await Promise.all([
    candidate.client.patch('/me/tradesperson-profile', { trades: ['roofer'] }),
    addQualification(candidate, 'udt_forklift'),
  ]);

  expect(await searchCandidates('trade=roofer&qualification=udt_forklift')).toHaveLength(1);
});

it('omits an incomplete profile', async () => {
  const { client } = await createUser(server, { role: 'tradesperson' });
  await client.patch('/me/tradesperson-profile', { displayName: 'Marek Sowa', visibleInSearch: true });

  expect(await searchCandidates()).toEqual([]);
});

it('omits a hidden profile even for the company that it applied to', async () => {
  const { company } = await createApplication(server);

  expect(await searchCandidates('', company)).toEqual([]);
});

it('omits a hidden applicant whose listing is outdated', async () => {
  const { company } = await createApplication(server);

  await server.database.updateTable('candidateListings').set({ isVisible: true }).execute();

  expect(await searchCandidates('', company)).toEqual([]);
});

it('lists a profile that is visible again', async () => {
  const candidate = await createCandidate(server);
  await candidate.client.patch('/me/tradesperson-profile', { visibleInSearch: false });

  await candidate.client.patch('/me/tradesperson-profile', { visibleInSearch: true });

  expect(await searchCandidates()).toMatchObject([{ id: candidate.id }]);
});

it('omits a verifiedCompaniesOnly profile for an unverified company', async () => {
  await createCandidate(server, { verifiedCompaniesOnly: true });

  expect(await searchCandidates()).toEqual([]);
});

it('lists a verifiedCompaniesOnly profile for a verified company', async () => {
  await createCandidate(server, { verifiedCompaniesOnly: true });
  const company = await createCompany(server);
  await verifyCompany(server, company);

  expect(await searchCandidates('', company)).toHaveLength(1);
});

it('returns no contact details', async () => {
  await createCandidate(server, { email: 'marek@example.com', phone: '+48600123456' });

  expect(JSON.stringify(await searchCandidates())).not.toMatch(/marek@example\.com|48600123456/);
});

it('pages through profiles with equal timestamps without a repeat or a gap', async () => {
  const candidateIds = await insertCandidates(server, 21);
  const { client } = await createCompany(server);

  const firstPage = (await client.get('/candidates')).body;
  const lastPage = (await client.get(`/candidates?cursor=${firstPage.nextCursor}`)).body;

  expect(lastPage).toMatchObject({ items: [{}], nextCursor: null });
  expect([...firstPage.items, ...lastPage.items].map((item) => item.id).sort()).toEqual(candidateIds.sort());
});
