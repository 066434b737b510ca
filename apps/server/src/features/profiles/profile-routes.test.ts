import { describe, expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();
const PROFILE_PATH = '/me/tradesperson-profile';

async function patchNewProfile(update) {
  const { client } = await createUser(server, { role: 'tradesperson' });
  return (await client.patch(PROFILE_PATH, update)).body;
}

it('starts hidden, with every required field missing', async () => {
  const { client } = await createUser(server, { role: 'tradesperson' });

  expect((await client.get(PROFILE_PATH)).body).toMatchObject({
    visibleInSearch: false,
    missingFields: ['displayName', 'trades', 'region', 'city', 'availability'],
  });
});

it('keeps the fields that an update omits', async () => {
  const { client, profile } = await createTradesperson(server, { phone: '+48600123456' });

  const response = await client.patch(PROFILE_PATH, { headline: ' TIG welder ' });

  expect(response.body).toEqual({ ...profile, headline: 'TIG welder' });
});

it('names the limit for a sixth trade', async () => {
  const body = await patchNewProfile({ trades: ['welder', 'fitter', 'painter', 'roofer', 'tiler', 'plumber'] });

  expect(body.errors).toEqual([{ path: 'trades', code: 'too_many', limit: 5 }]);
});

it.each([
  ['+48 600 123 456', '+48600123456'],
  ['0048-600-123-456', '+48600123456'],
  ['(+48) 600 123 456', '+48600123456'],
  ['+49 0151/23456789', '+4915123456789'],
  [' ', null],
])('stores the phone number "%s" as %s', async (phone, expectedPhone) => {
  expect((await patchNewProfile({ phone })).phone).toBe(expectedPhone);
});

it.each([
  ['600 123 456', 'missing_calling_code'],
  ['+48 600', 'invalid_phone'],
])('refuses the phone number "%s" with %s', async (phone, code) => {
  expect((await patchNewProfile({ phone })).errors).toEqual([{ path: 'phone', code }]);
});

it.each([
  [null, 'required'],
  ['2020-01-01', 'date_in_past'],
])('refuses available_from with the date %s', async (availableFrom, code) => {
  const body = await patchNewProfile({ availability: 'available_from', availableFrom });

  expect(body.errors).toEqual([{ path: 'availableFrom', code }]);
});

it('reads as available now once availableFrom has passed', async () => {
  server.clock.setNow('2030-01-10T12:00:00Z');
  const { client } = await createTradesperson(server, { availability: 'available_from', availableFrom: '2030-01-15' });
  server.clock.advanceTime({ days: 6 });

  const response = await client.patch(PROFILE_PATH, { headline: 'TIG welder' });

  expect(response.body).toMatchObject({ availability: 'available_now', availableFrom: null });
});

it('accepts the stored availableFrom again after it has passed', async () => {
  server.clock.setNow('2030-01-10T12:00:00Z');
  const availability = { availability: 'available_from', availableFrom: '2030-01-15' };
  const { client } = await createTradesperson(server, availability);
  server.clock.advanceTime({ days: 6 });

  const response = await client.patch(PROFILE_PATH, { ...availability, headline: 'TIG welder' });

  expect(response.body.headline).toBe('TIG welder');
});

it.each([
  { languages: [{ language: 'de', level: 'basic' }], workCountries: ['DE', 'AT'] },
  { languages: [], workCountries: [] },
])('stores the languages $languages and the work countries $workCountries', async (update) => {
  expect(await patchNewProfile(update)).toMatchObject(update);
});

it('refuses a work country outside the market', async () => {
  const body = await patchNewProfile({ workCountries: ['NL'] });

  expect(body.errors).toEqual([{ path: 'workCountries.0', code: 'invalid' }]);
});

describe('localityId', () => {
  const GDANSK_ID = 3099434;
  const UNLISTED_VILLAGE = { city: 'Nowa Osada Testowa', localityId: GDANSK_ID };

  it('is resolved from a new city', async () => {
    const { client } = await createTradesperson(server, { city: 'Gdynia' });

    expect((await client.patch(PROFILE_PATH, { city: 'gdansk' })).body.localityId).toBe(GDANSK_ID);
  });

  it('is kept while the location stays the same', async () => {
    const { client } = await createTradesperson(server, UNLISTED_VILLAGE);

    expect((await client.patch(PROFILE_PATH, { headline: 'TIG welder' })).body.localityId).toBe(GDANSK_ID);
  });

  it('is cleared by a move to an unlisted city', async () => {
    const { client } = await createTradesperson(server, { city: 'Gdynia' });

    expect((await client.patch(PROFILE_PATH, { city: UNLISTED_VILLAGE.city })).body.localityId).toBeNull();
  });

  it('is refused if no locality has it', async () => {
    const body = await patchNewProfile({ localityId: 1 });

    expect(body.errors).toEqual([{ path: 'localityId', code: 'unknown_locality' }]);
  });
});
