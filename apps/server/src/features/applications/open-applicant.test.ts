import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { createCandidate } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

function requestApplicant(company, application) {
  return company.client.get(`/applications/${application.id}/candidate`);
}

it('returns the applicant’s candidate profile', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  const expectedCandidate = await getSuccessBody(company.client.get(`/candidates/${tradesperson.id}`));

  expect((await requestApplicant(company, application)).body).toEqual(expectedCandidate);
});

it('returns 404 to another company, although the applicant is visible in search', async () => {
  const { application } = await createApplication(server, { tradesperson: await createCandidate(server) });

  expect((await requestApplicant(await createCompany(server), application)).status).toBe(404);
});

it('returns 404 once an applicant who is hidden from search has withdrawn', async () => {
  const { application, company } = await createApplication(server, { status: 'withdrawn' });

  expect((await requestApplicant(company, application)).status).toBe(404);
});

it('returns 404 once the applicant’s account is deleted', async () => {
  const { application, company, tradesperson } = await createApplication(server);
  await getSuccessBody(tradesperson.client.delete('/me'));

  expect((await requestApplicant(company, application)).status).toBe(404);
});
