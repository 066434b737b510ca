import { MAX_RADIUS_KM } from '@fach/domain/localities/radius-filter';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { copyAndIndexOffer } from '../../../test/factories/copy-offer.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { listAllOffers } from '../../../test/list-offers.ts';
import { LOCALITY_IDS } from '../../../test/locality-ids.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { readLocalities } from '../localities/read-localities.ts';

const server = await setUpTestServer();

function searchOffers(filters) {
  return listAllOffers(server.createClient(), filters);
}

function toUnitVector({ latitude, longitude }) {
  const [latitudeRadians, longitudeRadians] = [latitude, longitude].map((degrees) => (degrees * Math.PI) / 180);
  const parallelRadius = Math.cos(latitudeRadians);
  return [
    parallelRadius * Math.cos(longitudeRadians),
    parallelRadius * Math.sin(longitudeRadians),
    Math.sin(latitudeRadians),
  ];
}

/** Uses the chord length, which is independent of the server's haversine formula. */
function getDistanceKm(origin, destination) {
  const originVector = toUnitVector(origin);
  const chordLength = Math.hypot(...toUnitVector(destination).map((value, axis) => value - originVector[axis]));
  return 2 * 6371 * Math.asin(chordLength / 2);
}

it('finds an offer across a country border, with its distance', async () => {
  await createOffer(server, { region: 'PL-22', city: 'Gdańsk' });
  await createOffer(server, { region: 'DE-BB', city: 'Schwedt' });

  const offers = await searchOffers({ localityId: LOCALITY_IDS.szczecin, radiusKm: 50 });

  expect(offers).toMatchObject([{ city: 'Schwedt', distanceKm: 45 }]);
});

it.each([{ trade: ['roofer'] }, { trade: ['painter', 'roofer'] }])('combines a radius with %j', async (filters) => {
  await createOffer(server, { trade: 'welder', region: 'PL-32', city: 'Szczecin' });
  await createOffer(server, { trade: 'roofer', region: 'PL-22', city: 'Gdańsk' });
  await createOffer(server, { trade: 'roofer', region: 'DE-BB', city: 'Schwedt' });

  const offers = await searchOffers({ ...filters, localityId: LOCALITY_IDS.szczecin, radiusKm: 100 });

  expect(offers).toMatchObject([{ city: 'Schwedt' }]);
});

it('finds the offers of the locality itself with a radius of 0', async () => {
  await createOffer(server, { region: 'PL-22', city: 'Gdańsk' });

  expect(await searchOffers({ localityId: LOCALITY_IDS.gdansk, radiusKm: 0 })).toMatchObject([{ distanceKm: 0 }]);
});

it('excludes an offer without a locality', async () => {
  await createOffer(server, { region: 'PL-22', city: 'Unlisted village' });

  expect(await searchOffers({ localityId: LOCALITY_IDS.gdansk, radiusKm: MAX_RADIUS_KM })).toEqual([]);
});

it('rejects an unknown localityId', async () => {
  const response = await server.createClient().get('/offers?localityId=1&radiusKm=50');

  expect(response.body.errors).toEqual([{ path: 'localityId', code: 'unknown_locality' }]);
});

it('returns the offers and distances of a brute-force calculation', async () => {
  const localities = await readLocalities();
  const offerLocalities = localities.filter((_locality, index) => index % 40 === 0);
  const closedOffer = await createOffer(server, { status: 'closed' });
  const offers = await copyAndIndexOffer(
    server,
    closedOffer,
    offerLocalities.map(({ id }) => ({ localityId: id, status: 'open', closedAt: null })),
  );
  const locality = fc.nat(localities.length - 1).map((index) => localities[index]);

  await fc.assert(
    fc.asyncProperty(locality, fc.nat(MAX_RADIUS_KM), async (origin, radiusKm) => {
      const expectedDistances = offers
        .map((offer, index) => [offer.id, getDistanceKm(origin, offerLocalities[index])])
        .filter(([, distanceKm]) => distanceKm <= radiusKm)
        .map(([id, distanceKm]) => [id, Math.round(distanceKm)]);

      const results = await searchOffers({ localityId: origin.id, radiusKm });

      expect(new Map(results.map((offer) => [offer.id, offer.distanceKm]))).toEqual(new Map(expectedDistances));
    }),
  );
});
