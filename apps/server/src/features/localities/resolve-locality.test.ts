import { expect, it } from 'vitest';
import { LOCALITY_IDS } from '../../../test/locality-ids.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { resolveLocality } from './resolve-locality.ts';

const server = await setUpTestServer();

it.each([
  ['gdansk', 'PL-22', LOCALITY_IDS.gdansk],
  ['Danzig', 'PL-22', LOCALITY_IDS.gdansk],
  ['Schwedt', 'DE-BB', LOCALITY_IDS.schwedt],
  ['Schwedt/Oder', 'DE-BB', LOCALITY_IDS.schwedt],
  ['Frankfurt', 'DE-HE', 2925533],
  ['Frankfurt', 'DE-BB', 2925535],
  ['Fürth', 'DE-BY', 2923544],
  ['Gorzów', 'PL-08', 3098722],
])('resolves city %j in region %s', async (city, region, expectedId) => {
  expect(await resolveLocality(server.database, { city, region })).toBe(expectedId);
});

it.each([
  ['the name of several localities', 'Neustadt', 'DE-BY'],
  ['a locality of another region', 'Gdańsk', 'PL-32'],
  ['the beginning of a name', 'Gdań', 'PL-22'],
  ['the end of a name', 'Main', 'DE-HE'],
])('returns null for %s', async (_description, city, region) => {
  expect(await resolveLocality(server.database, { city, region })).toBeNull();
});

it('keeps the localityId of an unlisted village, even across a region border', async () => {
  const location = { city: 'Rosówek', region: 'PL-32', localityId: LOCALITY_IDS.schwedt };

  expect(await resolveLocality(server.database, location)).toBe(LOCALITY_IDS.schwedt);
});

it('rejects an unknown localityId', async () => {
  await expect(resolveLocality(server.database, { localityId: 1 })).rejects.toThrow('localityId: unknown_locality');
});
