// SKELETON
import type { Geolocation } from '@fach/mobile/src/ports/geolocation.ts';

export function createFakeGeolocation(): Geolocation {
  return {};
}
