import { expect, it, vi } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { COMPANY_PROFILE, createCompany } from '../../../test/factories/company-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { addQualification } from '../../../test/factories/qualification-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { listApplications } from './application-queries.ts';

const server = await setUpTestServer();

it('lists the tradesperson’s own applications of one status', async () => {
  const { tradesperson } = await createApplication(server);
  const { application } = await createApplication(server, { tradesperson, status: 'rejected' });
  await createApplication(server, { status: 'rejected' });

  const response = await tradesperson.client.get('/applications?status=rejected');

  expect(response.body.items).toMatchObject([{ id: application.id, offer: { company: { name: 'Odra Stal' } } }]);
});

it('lists the applicants of one offer', async () => {
  const { company, offer, tradesperson } = await createApplication(server);
  await createApplication(server, { company });

  const response = await company.client.get(`/offers/${offer.id}/applications`);

  expect(response.body.items).toMatchObject([{ candidate: { id: tradesperson.id, trades: ['welder'] } }]);
});

it.each(['applications', 'application-counts'])(
  'returns 404 for the %s of another company’s offer',
  async (resourceName) => {
    const { offer } = await createApplication(server);
    const otherCompany = await createCompany(server);

    expect((await otherCompany.client.get(`/offers/${offer.id}/${resourceName}`)).status).toBe(404);
  },
);

it('returns 404 for another tradesperson’s application', async () => {
  const { application } = await createApplication(server);
  const otherTradesperson = await createTradesperson(server);

  expect((await otherTradesperson.client.get(`/applications/${application.id}`)).status).toBe(404);
});

it('shows an applicant the company’s contact details', async () => {
  const { application } = await createApplication(server);

  expect(application.companyContact.contactEmail).toBe(COMPANY_PROFILE.contactEmail);
});

it('shows the company only the name and the timeline after withdrawal', async () => {
  const { application, company } = await createApplication(server, { status: 'withdrawn', coverNote: 'Od zaraz.' });

  const response = await company.client.get(`/applications/${application.id}`);

  expect(response.body).toMatchObject({ applicantName: 'Marek Sowa', candidate: null, coverNote: null });
  expect(response.body.events).toHaveLength(2);
});

it('counts the applicants of one offer by status', async () => {
  const { company, offer } = await createApplication(server);
  await createApplication(server, { company, offer });
  await createApplication(server, { company, offer, status: 'rejected' });
  await createApplication(server, { company, status: 'accepted' });

  const response = await company.client.get(`/offers/${offer.id}/application-counts`);

  expect(response.body).toEqual({ submitted: 2, shortlisted: 0, accepted: 0, rejected: 1, withdrawn: 0 });
});

it('matches each applicant against the offer’s requirements', async () => {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company, requiredQualifications: ['iso_9606_1_141', 'first_aid'] });
  const { tradesperson } = await createApplication(server, { company, offer });
  await addQualification(tradesperson, 'iso_9606_1_141');
  await createApplication(server, { company, offer });

  const response = await company.client.get(`/offers/${offer.id}/applications`);

  expect(response.body.items).toMatchObject([
    { requirementMatch: { metCount: 0, totalCount: 2 } },
    { requirementMatch: { metCount: 1, totalCount: 2 } },
  ]);
});

it('reads a page of applicants and their matches with one query', async () => {
  const { company, offer } = await createApplication(server);
  await createApplication(server, { company, offer });
  const transformResult = vi.fn(({ result }) => result);
  const database = server.database.withPlugin({ transformQuery: ({ node }) => node, transformResult });

  await listApplications({ ...server.dependencies, database }, company, { offerId: offer.id });

  expect(transformResult).toHaveBeenCalledTimes(1);
});
