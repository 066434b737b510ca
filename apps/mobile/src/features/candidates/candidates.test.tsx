import { createCompany } from '@fach/server/test/factories/company-factories';
import { createEntry } from '@fach/server/test/factories/entry-factories';
import { createCandidate, createSavedCandidate } from '@fach/server/test/factories/profile-factories';
import { addQualification } from '@fach/server/test/factories/qualification-factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { pickLocality } from '../../../test/pick-locality.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, pickOption, pressButton, pressTab } from '../../../test/user-actions.ts';
import { waitForMutations } from '../../../test/wait-for-responses.ts';

const server = setUpTestServer();

async function openSearch() {
  const app = await renderApp(server, { user: await createCompany(server), path: '/search' });
  await screen.findByText('Marek Sowa');
  return app;
}

async function openSavedCandidates() {
  const { company, candidate } = await createSavedCandidate(server);
  const app = await renderApp(server, { user: company, path: '/saved-candidates' });
  return { ...app, company, candidate };
}

describe('search', () => {
  it('filters by trade', async () => {
    await createCandidate(server);
    await createCandidate(server, { displayName: 'Adam Orlik', trades: ['roofer'] });
    await openSearch();

    await pickOption('Trade', 'Roofer');

    expect(await screen.findByText('Adam Orlik')).toBeVisible();
    expect(screen.queryByText('Marek Sowa')).toBeNull();
  });

  it('shows the distance from the chosen locality', async () => {
    await createCandidate(server, { region: 'DE-BB', city: 'Schwedt' });
    await openSearch();

    await pickLocality('Szczecin', 'Location');

    expect(await screen.findByText('45 km')).toBeVisible();
  });

  it('marks a comparable qualification', async () => {
    await addQualification(await createCandidate(server), 'udt_forklift');
    await openSearch();

    await pickOption('Qualification', 'Staplerschein (forklift, Germany)');

    expect(await screen.findByText('Comparable qualification')).toBeVisible();
  });

  it('resets the filters from an empty result', async () => {
    await createCandidate(server);
    await openSearch();
    await fillField('Lives in (exact city)', 'Berlin');

    await pressButton('Reset filters');

    expect(await screen.findByText('Marek Sowa')).toBeVisible();
  });
});

describe('candidate screen', () => {
  it('shows the trade of a Polish entry in German', async () => {
    const candidate = await createCandidate(server);
    await createEntry(candidate, 'experience', { role: 'Dekarz', trade: 'roofer' });
    await renderApp(server, { user: await createCompany(server, { locale: 'de' }), path: '/search' });

    await pressButton(/Marek Sowa.*Gdynia/);

    expect(await screen.findByText(/^Dachdecker/)).toBeVisible();
  });

  it('shows nothing of a candidate who has hidden the profile since the search', async () => {
    const candidate = await createCandidate(server);
    await openSearch();
    await candidate.client.patch('/me/tradesperson-profile', { visibleInSearch: false });

    await pressButton(/Marek Sowa.*Gdynia/);

    expect(await screen.findByText('This is no longer available.')).toBeVisible();
    expect(screen.queryByText('Marek Sowa')).toBeNull();
  });

  it('names the daily limit', async () => {
    const candidate = await createCandidate(server);
    const { device } = await openSearch();
    const problem = { status: 429, title: '', detail: '', code: 'rate_limited', limit: 50, retryAfterSeconds: 7200 };
    device.interceptors.set(`GET /candidates/${candidate.id}`, () => ({
      status: 429,
      text: () => JSON.stringify(problem),
    }));

    await pressButton(/Marek Sowa.*Gdynia/);

    expect(await screen.findByText(/limit of 50 .* 2 h/)).toBeVisible();
  });
});

describe('saved candidates', () => {
  it('lists a candidate who was saved in search', async () => {
    await createCandidate(server);
    await renderApp(server, { user: await createCompany(server), path: '/saved-candidates' });
    await pressButton('Find candidates');

    await pressButton('Save Marek Sowa');
    await pressTab('Saved');

    expect(await screen.findByRole('heading', { name: 'Saved' })).toBeVisible();
    expect(await screen.findByText('Marek Sowa')).toBeVisible();
  });

  it('removes a candidate by swipe', async () => {
    const { company, services } = await openSavedCandidates();

    await fireEvent(await screen.findByTestId('saved-candidate-swipeable'), 'swipeableOpen');
    await screen.findByText('Removed Marek Sowa');
    await waitForMutations(services);

    expect((await company.client.get('/saved-candidates')).body.items).toEqual([]);
  });

  it('saves a removed candidate again on Undo', async () => {
    const { company, services } = await openSavedCandidates();
    await pressButton('Remove Marek Sowa from saved');

    await pressButton('Undo');
    await waitForMutations(services);

    expect((await company.client.get('/saved-candidates')).body.items).toHaveLength(1);
  });

  it('shows the candidate again when the removal fails', async () => {
    const { candidate, device } = await openSavedCandidates();
    device.interceptors.set(`DELETE /saved-candidates/${candidate.id}`, () =>
      Promise.reject(new Error('connection reset')),
    );

    await pressButton('Remove Marek Sowa from saved');
    await screen.findByText(/No connection to the server/);

    expect(await screen.findByText('Marek Sowa')).toBeVisible();
  });
});
