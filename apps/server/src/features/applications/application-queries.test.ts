import { expect, it } from 'vitest';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { COMPANY_PROFILE, createCompany } from '../../../test/factories/company-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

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

it('returns 404 for the applicants of another company’s offer', async () => {
  const { offer } = await createApplication(server);
  const otherCompany = await createCompany(server);

  expect((await otherCompany.client.get(`/offers/${offer.id}/applications`)).status).toBe(404);
});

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
