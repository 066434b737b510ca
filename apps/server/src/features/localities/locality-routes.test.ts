import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

const SZCZECIN = { id: 3083829, name: 'Szczecin', region: 'PL-32' };

function getLocalities(parameters) {
  return server.createClient().get(`/localities?${new URLSearchParams(parameters)}`);
}

async function searchNames(searchText) {
  const response = await getLocalities({ searchText });
  return response.body.items.map((locality) => locality.name);
}

describe('GET /localities?searchText', () => {
  it.each([
    ['gdansk', 'Gdańsk'],
    ['LODZ', 'Łódź'],
    ['Muenchen', 'München'],
    ['Giessen', 'Gießen'],
    ['bielsko biala', 'Bielsko-Biała'],
    ['Danzig', 'Gdańsk'],
    ['Monachium', 'München'],
    ['Cologne', 'Köln'],
    ['szcz', 'Szczecin'],
    ['St. Pölten', 'Sankt Pölten'],
    ['Eisleben', 'Lutherstadt Eisleben'],
  ])('for %j returns %j first', async (searchText, expectedName) => {
    expect((await searchNames(searchText))[0]).toBe(expectedName);
  });

  it('ranks an exact name before a larger population', async () => {
    const names = await searchNames('Koło');

    expect(names[0]).toBe('Koło');
    expect(names).toContain('Kołobrzeg');
  });

  it('ranks namesakes by population and returns their regions', async () => {
    const response = await getLocalities({ searchText: 'Frankfurt' });

    expect(response.body.items.slice(0, 2)).toMatchObject([
      { name: 'Frankfurt am Main', region: 'DE-HE' },
      { name: 'Frankfurt (Oder)', region: 'DE-BB' },
    ]);
  });

  it('returns a nearby town for each namesake within one region', async () => {
    const response = await getLocalities({ searchText: 'Lohne' });

    expect(response.body.items.filter(({ name }) => name === 'Lohne')).toMatchObject([
      { region: 'DE-NI', nearbyTown: 'Vechta' },
      { region: 'DE-NI', nearbyTown: 'Wietmarschen' },
    ]);
  });

  it('omits nearbyTown for a name that is unique in its region', async () => {
    const response = await getLocalities({ searchText: 'Szczecin' });

    expect(response.body.items[0]).toEqual(SZCZECIN);
  });

  it.each(['', '%', '_', "'\\"])('returns no locality for %j', async (searchText) => {
    expect(await searchNames(searchText)).toEqual([]);
  });
});

describe('GET /localities?latitude&longitude', () => {
  it('returns the nearest locality', async () => {
    const response = await getLocalities({ latitude: 53.43, longitude: 14.55 });

    expect(response.body.items).toEqual([SZCZECIN]);
  });

  it('returns no locality for a position far outside the three countries', async () => {
    const response = await getLocalities({ latitude: 51.5, longitude: -0.12 });

    expect(response.body.items).toEqual([]);
  });

  it('does not log the position', async () => {
    await getLocalities({ latitude: 53.43219, longitude: 14.55 });

    expect(server.logLines.join()).not.toContain('53.43219');
  });

  it.each([
    [{}, { path: 'searchText', code: 'required' }],
    [{ latitude: 53 }, { path: 'longitude', code: 'required' }],
    [
      { latitude: 91, longitude: 14 },
      { path: 'latitude', code: 'too_large' },
    ],
    [
      { latitude: 'NaN', longitude: 14 },
      { path: 'latitude', code: 'invalid' },
    ],
  ])('rejects %j', async (parameters, expectedError) => {
    const response = await getLocalities(parameters);

    expect(response.body.errors).toMatchObject([expectedError]);
  });
});

describe('GET /localities/:id', () => {
  it('returns the locality', async () => {
    const response = await server.createClient().get(`/localities/${SZCZECIN.id}`);

    expect(response.body).toEqual(SZCZECIN);
  });

  it('returns 404 for an unknown id', async () => {
    const response = await server.createClient().get('/localities/1');

    expect(response.status).toBe(404);
  });
});
