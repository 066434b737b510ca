import type { Geolocation } from '@fach/mobile/src/ports/geolocation.ts';

const SZCZECIN_COORDINATES = { latitude: 53.4312, longitude: 14.5481 };

interface FakeGeolocation extends Geolocation {
  position: Awaited<ReturnType<Geolocation['getCoarsePosition']>>;
}

export function createFakeGeolocation(): FakeGeolocation {
  const geolocation: FakeGeolocation = {
    position: SZCZECIN_COORDINATES,
    getCoarsePosition: () => Promise.resolve(geolocation.position),
  };
  return geolocation;
}
