import { createApplication } from '@fach/server/test/factories/application-factories';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { removeOffer } from '@fach/server/test/factories/moderation-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { pressButton } from '../../../test/user-actions.ts';

const server = setUpTestServer();

it('rejects the waiting applicants on request when the offer closes', async () => {
  const { application, company, offer } = await createApplication(server);
  await renderApp(server, { user: company, path: `/offers/${offer.id}/manage` });

  await pressButton('More options');
  await pressButton('Close offer');
  await fireEvent(screen.getByLabelText('Reject those still waiting'), 'valueChange', true);
  await pressButton('Close and reject');
  await screen.findByRole('button', { name: 'Reopen offer' });

  expect((await company.client.get(`/applications/${application.id}`)).body.status).toBe('rejected');
});

it('extends an expiring offer with one tap', async () => {
  const company = await createCompany(server);
  server.clock.advanceTime({ days: -55 });
  const offer = await createOffer(server, { company });
  server.clock.advanceTime({ days: 55 });
  await renderApp(server, { user: company, path: `/offers/${offer.id}/manage` });

  await pressButton('Extend offer');

  expect(await screen.findByText('Your offer is open for the next 60 days.')).toBeVisible();
});

it('shows no Reopen button for a removed offer', async () => {
  const company = await createCompany(server);
  const offer = await createOffer(server, { company });
  await removeOffer(server, offer);

  await renderApp(server, { user: company, path: `/offers/${offer.id}/manage` });

  expect(await screen.findByText(/A moderator removed this offer/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Reopen offer' })).toBeNull();
});
