import {
  createApplication,
  getApplication,
  setApplicationStatus,
} from '@fach/server/test/factories/application-factories';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, navigateBack, pressButton, pressControl } from '../../../test/user-actions.ts';

const server = setUpTestServer();

/** Opens an offer to which Marek Sowa and Jana Brandt have applied. Returns the parties of Marek's application. */
async function openApplicants({ status, offerFields } = {}) {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company, ...offerFields });
  const parties = await createApplication(server, { company, offer, status });
  await createApplication(server, {
    company,
    offer,
    tradesperson: await createTradesperson(server, { displayName: 'Jana Brandt' }),
  });
  await renderApp(server, { user: company, path: `/offers/${offer.id}/manage` });
  await screen.findByText('Marek Sowa');
  return parties;
}

it('filters the applicants by a status that shows its count', async () => {
  await openApplicants({ status: 'shortlisted' });

  await pressControl('radio', 'Shortlisted 1');

  expect(await screen.findByText('Marek Sowa')).toBeVisible();
  expect(screen.queryByText('Jana Brandt')).toBeNull();
});

it('shows the match on each applicant', async () => {
  await openApplicants({ offerFields: { requiredQualifications: ['first_aid'] } });

  expect(screen.getAllByText('Meets 0 of 1')).toHaveLength(2);
});

it('marks only the unopened applicant as new', async () => {
  await openApplicants();

  await pressButton(/Marek Sowa/);
  await screen.findByText(/Opened by the company/);
  await navigateBack();

  expect(await screen.findByRole('button', { name: /New/ })).toHaveTextContent(/Jana Brandt/);
});

it('shortlists the others when a selected applicant has withdrawn, and says so', async () => {
  const { application, tradesperson } = await openApplicants();
  await pressButton('Select several');
  await pressButton('Select all');
  await setApplicationStatus(tradesperson, application, 'withdrawn');

  await pressButton('Shortlist');

  expect(await screen.findByText('Shortlisted: 1. Withdrawn in the meantime: 1.')).toBeOnTheScreen();
});

it('rejects the selected applicant with a reason', async () => {
  const { application, tradesperson } = await openApplicants();

  await pressButton('Select several');
  await pressControl('checkbox', /Marek Sowa/);
  await pressButton('Reject');
  await pressControl('radio', 'The position has been filled');
  await pressButton('Send rejection');

  await screen.findByText('Rejected: 1.');
  expect((await getApplication(tradesperson, application)).rejectionReason).toBe('position_filled');
});

it('rejects one applicant without a reason', async () => {
  await openApplicants();

  await pressButton(/Marek Sowa/);
  await pressButton('Reject');
  await pressButton('Send rejection');

  expect(await screen.findByRole('listitem', { name: /Rejected/ })).toBeVisible();
});

it('shows a saved private note in the list', async () => {
  await openApplicants();

  await pressButton(/Marek Sowa/);
  await pressButton(/Private note/);
  await fillField('Private note', 'Renews SCC in January');
  await pressButton('Save');
  await screen.findByRole('button', { name: /Renews SCC/ });
  await navigateBack();

  expect(await screen.findByRole('button', { name: /Marek Sowa/ })).toHaveTextContent(/Renews SCC in January/);
});
