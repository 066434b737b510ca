import type { Coordinates } from '@fach/domain/localities/locality-schemas';

export type PositionFailure = 'denied' | 'unavailable';

export interface Geolocation {
  /** Asks for the permission if necessary, and takes one position that is accurate to a few kilometres. */
  getCoarsePosition: () => Promise<Coordinates | PositionFailure>;
}
