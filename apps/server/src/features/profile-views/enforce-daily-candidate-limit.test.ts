import { beforeEach, expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { insertCandidates } from '../../../test/factories/insert-candidates.ts';
import { verifyCompany } from '../../../test/factories/moderation-factories.ts';
import { createCandidate } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();
const TODAY = '2030-01-10';

beforeEach(() => server.clock.setNow(`${TODAY}T23:00:00+01:00`));

function openCandidate(company, candidateId) {
  return company.client.get(`/candidates/${candidateId}`);
}

/** Creates a company that has opened `viewCount` different candidates from search today. */
async function createCompanyWithViews(viewCount) {
  const company = await createCompany(server);
  const viewedIds = await insertCandidates(server, viewCount);
  const view = {
    companyId: company.id,
    resource: 'profile',
    isFromSearch: true,
    viewDate: TODAY,
    viewedAt: server.clock.getNow(),
  };
  await server.database
    .insertInto('profileViews')
    .values(viewedIds.map((tradespersonId) => ({ ...view, tradespersonId })))
    .execute();
  return { ...company, viewedIds };
}

it('accepts only the 50th of two parallel candidates', async () => {
  const company = await createCompanyWithViews(49);
  const candidateIds = await insertCandidates(server, 2);

  const responses = await Promise.all(candidateIds.map((candidateId) => openCandidate(company, candidateId)));

  const refusals = responses.filter((response) => response.status !== 200);
  expect(refusals).toMatchObject([{ status: 429, body: { code: 'rate_limited', limit: 50 } }]);
});

it.each([
  [499, 200],
  [500, 429],
])('responds to a verified company after %i candidates with %i', async (viewCount, expectedStatus) => {
  const company = await createCompanyWithViews(viewCount);
  await verifyCompany(server, company);
  const candidate = await createCandidate(server);

  expect((await openCandidate(company, candidate.id)).status).toBe(expectedStatus);
});

it('sets Retry-After to midnight in Warsaw', async () => {
  const company = await createCompanyWithViews(50);
  const candidate = await createCandidate(server);

  const response = await openCandidate(company, candidate.id);

  expect(response.headers.get('retry-after') / 3600).toBeCloseTo(1, 1);
});

it('opens a candidate again at the limit', async () => {
  const company = await createCompanyWithViews(50);

  expect((await openCandidate(company, company.viewedIds[0])).status).toBe(200);
});

it('opens an applicant at the limit', async () => {
  const company = await createCompanyWithViews(50);
  const { tradesperson } = await createApplication(server, { company });

  expect((await openCandidate(company, tradesperson.id)).status).toBe(200);
});

it('does not count an applicant', async () => {
  const company = await createCompanyWithViews(49);
  const { tradesperson } = await createApplication(server, { company });
  await openCandidate(company, tradesperson.id);
  const candidate = await createCandidate(server);

  expect((await openCandidate(company, candidate.id)).status).toBe(200);
});

it('starts a new count on the next day', async () => {
  const company = await createCompanyWithViews(50);
  const candidate = await createCandidate(server);

  server.clock.advanceTime({ hours: 1 });

  expect((await openCandidate(company, candidate.id)).status).toBe(200);
});
