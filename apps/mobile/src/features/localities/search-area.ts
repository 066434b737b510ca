import type { Locality } from '@fach/domain/localities/locality-schemas';
import { MAX_RADIUS_KM } from '@fach/domain/localities/radius-filter';

export interface SearchArea {
  locality: Locality;
  radiusKm: number;
}

export const RADIUS_OPTIONS_KM = [10, 25, 50, 100, MAX_RADIUS_KM];
export const DEFAULT_RADIUS_KM = 50;

export function formatSearchArea({ locality, radiusKm }: SearchArea): string {
  return `${locality.name} +${radiusKm} km`;
}
