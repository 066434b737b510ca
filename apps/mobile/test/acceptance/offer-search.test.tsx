import { createUser } from '@fach/server/test/factories/account-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { createAlertFromFilters } from '../create-alert-from-filters.ts';
import { renderApp } from '../render-app.tsx';
import { setUpTestServer } from '../set-up-test-server.ts';
import { fillField, pickOption, pressButton } from '../user-actions.ts';

const server = setUpTestServer();

it('check 4: filtering by trade and by the city "gdańsk" lists the offer', async () => {
  await createOffer(server);
  await createOffer(server, { title: 'Welder in Sopot', city: 'Sopot' });
  await createOffer(server, { title: 'Painter in Gdańsk', trade: 'painter' });
  await renderApp(server, { user: await createUser(server, { role: 'tradesperson' }) });

  await pickOption('Trade', 'Welder', 'checkbox');
  await pressButton('Filters');
  await fillField('City', 'gdańsk');
  await pressButton('Show offers');

  await waitFor(() => {
    expect(screen.getByText('Welder MIG/MAG')).toBeVisible();
    expect(screen.queryAllByText(/Welder in Sopot|Painter in Gdańsk/)).toHaveLength(0);
  });
});

it('check 8: an alert for electricians in Pomorskie gets one push for a matching offer', async () => {
  const { device } = await renderApp(server, { user: await createUser(server, { role: 'tradesperson' }) });
  await pickOption('Trade', 'Electrician', 'checkbox');
  await pressButton('Filters');
  await pickOption('Region', 'Pomerania');
  await pressButton('Show offers');
  await screen.findByRole('button', { name: 'Remove Pomerania' });
  await createAlertFromFilters(server);

  const offer = await createOffer(server, { trade: 'electrician', region: 'PL-22' });
  await createOffer(server, { trade: 'electrician', region: 'PL-32', city: 'Szczecin' });
  await createOffer(server, { trade: 'welder', region: 'PL-22' });
  await server.runJobs();

  expect(server.pushSender.sentMessages).toMatchObject([
    { to: device.pushNotifications.token, data: { type: 'job_alert', offerId: offer.id } },
  ]);
});
