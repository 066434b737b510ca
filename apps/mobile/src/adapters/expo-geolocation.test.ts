import * as Location from 'expo-location';
import { createExpoGeolocation } from './expo-geolocation.ts';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const COORDINATES = { latitude: 53.43, longitude: 14.55 };
const { getCoarsePosition } = createExpoGeolocation();

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReset().mockResolvedValue({ coords: COORDINATES });
});

afterEach(() => jest.useRealTimers());

it('requests a position of low accuracy', async () => {
  expect(await getCoarsePosition()).toEqual(COORDINATES);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.Low });
});

it('returns a recent position without requesting a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: COORDINATES });

  expect(await getCoarsePosition()).toEqual(COORDINATES);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('returns "denied" without the permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getCoarsePosition()).toBe('denied');
});

it('returns "unavailable" when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await getCoarsePosition()).toBe('unavailable');
});

it('returns "unavailable" when no position arrives before the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = getCoarsePosition();
  await jest.runAllTimersAsync();

  expect(await result).toBe('unavailable');
});
