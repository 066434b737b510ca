import * as Location from 'expo-location';
import type { Geolocation } from '../ports/geolocation.ts';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;
const POSITION_TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout, and can wait indefinitely indoors. */
function requestCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createExpoGeolocation(): Geolocation {
  return {
    async getCoarsePosition() {
      const permission = await Location.requestForegroundPermissionsAsync();
      if (!permission.granted) {
        return 'denied';
      }
      try {
        const position =
          (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
          (await requestCurrentPosition());
        return position?.coords ?? 'unavailable';
      } catch {
        // The library rejects when the device's location services are off.
        return 'unavailable';
      }
    },
  };
}
