// SKELETON
import type { Geolocation } from '../ports/geolocation.ts';

export function createExpoGeolocation(): Geolocation {
  return {};
}
