import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pickLocality } from '../../../test/pick-locality.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, pickOption, pressButton, pressControl } from '../../../test/user-actions.ts';

const server = setUpTestServer();

const SEARCH_LABEL = 'Trade, skill or company';
const SCHWEDT = { region: 'DE-BB', city: 'Schwedt' };

async function renderJobs() {
  return renderApp(server, { user: await createTradesperson(server, { trades: ['welder'] }) });
}

function getLastSearchRequest(device) {
  return device.requests.findLast((request) => request.startsWith('GET /offers'));
}

it('shows a welder in Szczecin the German offer across the border, with its distance', async () => {
  await createOffer(server, { ...SCHWEDT, title: 'WIG-Schweißer (m/w/d)' });
  await createOffer(server, { ...SCHWEDT, title: 'MAG-Schweißer' });
  await createOffer(server, { title: 'Spawacz TIG', region: 'PL-22', city: 'Gdańsk' });
  await renderJobs();

  await pickLocality('Szczecin', 'Location');
  await fillField(SEARCH_LABEL, 'spawacz tig');

  await waitFor(() => {
    expect(screen.getByRole('button', { name: /WIG-Schweißer.*45\skm/ })).toBeVisible();
    expect(screen.queryAllByText(/MAG-Schweißer|Spawacz TIG/)).toHaveLength(0);
  });
});

it('finds an offer in Gdańsk by the search text "gdansk"', async () => {
  await createOffer(server);
  await createOffer(server, { ...SCHWEDT, title: 'MAG-Schweißer' });
  await renderJobs();

  await fillField(SEARCH_LABEL, 'gdansk');

  await waitFor(() => {
    expect(screen.getByText('Welder MIG/MAG')).toBeVisible();
    expect(screen.queryAllByText('MAG-Schweißer')).toHaveLength(0);
  });
});

describe('trades', () => {
  async function addProfileTrade(tradeLabel) {
    await act(() => router.navigate('/profile/edit'));
    await pickOption('Trades', tradeLabel, 'checkbox');
    await pressButton('Save');
    await screen.findByLabelText(SEARCH_LABEL);
  }

  it("starts from the profile's trades", async () => {
    await createOffer(server, { title: 'Welding job', trade: 'welder' });
    await createOffer(server, { title: 'Painting job', trade: 'painter' });

    await renderJobs();

    expect(await screen.findByText('Welding job')).toBeVisible();
    expect(screen.queryByText('Painting job')).toBeNull();
  });

  it("lists other trades after the own trade's chip is removed", async () => {
    await createOffer(server, { title: 'Painting job', trade: 'painter' });
    await renderJobs();

    await pressButton('Remove Welder');

    expect(await screen.findByText('Painting job')).toBeVisible();
  });

  it("follows a change of the profile's trades", async () => {
    await renderJobs();

    await addProfileTrade('Roofer');

    expect(await screen.findByRole('button', { name: 'Remove Roofer' })).toBeVisible();
  });

  it("ignores a change of the profile's trades after the search has changed", async () => {
    await renderJobs();
    await pressButton('Remove Welder');

    await addProfileTrade('Roofer');

    expect(screen.queryByRole('button', { name: 'Remove Roofer' })).toBeNull();
  });

  it("follows a change of the profile's trades on another device", async () => {
    const user = await createTradesperson(server, { trades: ['welder'] });
    await user.client.patch('/me/tradesperson-profile', { trades: ['roofer'] });

    await renderApp(server, { user });

    expect(await screen.findByRole('button', { name: 'Remove Roofer' })).toBeVisible();
  });
});

describe('location', () => {
  it('searches around the nearest locality after one press on Near me', async () => {
    await createOffer(server, SCHWEDT);
    await renderJobs();

    await pressButton('Near me');

    expect(await screen.findByText(/45\skm/)).toBeVisible();
  });

  it('sends the position rounded to two decimals', async () => {
    const { device } = await renderJobs();
    device.geolocation.position = { latitude: 53.43129, longitude: 14.54817 };

    await pressButton('Near me');

    await screen.findByRole('button', { name: 'Szczecin +50 km' });
    expect(device.requests).toContain('GET /localities?latitude=53.43&longitude=14.55');
  });

  it.each([
    ['denied', /no access to your location/],
    [{ latitude: 51.5, longitude: -0.12 }, /outside Poland, Germany and Austria/],
  ])('explains why the position %j gives no locality', async (position, expectedMessage) => {
    const { device } = await renderJobs();
    device.geolocation.position = position;

    await pressButton('Near me');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers a wider radius when nothing matches', async () => {
    await createOffer(server, SCHWEDT);
    await renderJobs();
    await pressButton('Location');
    await pressControl('radio', '25 km');
    await pressButton('Use my location');

    await pressButton('Search within 50 km');

    expect(await screen.findByText(/45\skm/)).toBeVisible();
  });

  it('restores the last search after a restart', async () => {
    const { device, unmount } = await renderJobs();
    await pickLocality('Szczecin', 'Location');
    await unmount();

    await renderApp(server, { device });

    expect(await screen.findByRole('button', { name: 'Szczecin +50 km' })).toBeVisible();
  });
});

describe('filter sheet', () => {
  it('sends the minimum pay in minor units, with its currency', async () => {
    const { device } = await renderJobs();
    await pressButton('Pay');

    await fillField('Minimum per hour', '22,50');
    await pressButton('Show offers');

    await waitFor(() => expect(getLastSearchRequest(device)).toContain('minHourlyPay=2250&currency=EUR'));
  });

  it('shows an error for an ambiguous amount', async () => {
    await renderJobs();
    await pressButton('Pay');

    await fillField('Minimum per hour', '4.500');
    await pressButton('Show offers');

    expect(await screen.findByText(/can be read in two ways/)).toBeVisible();
  });

  it.each([
    ['With accommodation', 'withAccommodation=true'],
    ['No German needed', 'excludedLanguage=de'],
    ['No agencies', 'contractForm=employment&contractForm=civil_contract&contractForm=self_employed'],
  ])('sends %j as %s', async (label, expectedParameters) => {
    const { device } = await renderJobs();
    await pressButton('Filters');

    await fireEvent(await screen.findByRole('switch', { name: label }), 'valueChange', true);
    await pressButton('Show offers');

    await screen.findByRole('button', { name: `Remove ${label}` });
    expect(getLastSearchRequest(device)).toBe(`GET /offers?trade=welder&${expectedParameters}`);
  });
});

it('keeps the newer results when the response to an earlier search arrives late', async () => {
  await createOffer(server, { title: 'Bridges' });
  await createOffer(server, { title: 'Tunnels' });
  const { device, services } = await renderJobs();
  const earlierRequest = 'GET /offers?trade=welder&searchText=bridges';
  const delay = Promise.withResolvers();
  device.interceptors.set(earlierRequest, (sendRequest) => delay.promise.then(sendRequest));
  await fillField(SEARCH_LABEL, 'bridges');
  await waitFor(() => expect(device.requests).toContain(earlierRequest));
  await fillField(SEARCH_LABEL, 'tunnels');
  await screen.findByText('Tunnels');

  await act(() => delay.resolve());

  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  expect(screen.getByText('Tunnels')).toBeVisible();
  expect(screen.queryByText('Bridges')).toBeNull();
});
