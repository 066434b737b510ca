import { createUser } from '@fach/server/test/factories/account-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../render-app.tsx';
import { setUpTestServer } from '../set-up-test-server.ts';
import { fillField, pickOption } from '../user-actions.ts';

const server = setUpTestServer();

it('check 4: filtering by trade and by the city "gdańsk" lists the offer', async () => {
  await createOffer(server);
  await createOffer(server, { title: 'Welder in Sopot', city: 'Sopot' });
  await createOffer(server, { title: 'Painter in Gdańsk', trade: 'painter' });
  await renderApp(server, { user: await createUser(server, { role: 'tradesperson' }) });

  await pickOption('Trade', 'Welder');
  await fillField('City', 'gdańsk');

  await waitFor(() => {
    expect(screen.getByText('Welder MIG/MAG')).toBeVisible();
    expect(screen.queryAllByText(/Welder in Sopot|Painter in Gdańsk/)).toHaveLength(0);
  });
});
