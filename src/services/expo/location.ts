import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '../types';

/** getCurrentPositionAsync has no timeout, and indoors it can wait indefinitely. */
const POSITION_TIMEOUT_MS = 20_000;

/** A user who allows only the approximate location gets a position that is kilometres off. */
const MAX_UNCERTAINTY_METRES = 500;

function toLocationResult({ coords }: Location.LocationObject): LocationResult {
  return (coords.accuracy ?? 0) > MAX_UNCERTAINTY_METRES
    ? { status: 'imprecise' }
    : { status: 'located', lat: coords.latitude, lng: coords.longitude };
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(
        position => resolve(toLocationResult(position)),
        () => resolve({ status: 'unavailable' }),
      )
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationService = {
  async getCurrentPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    return permission.granted ? readPosition() : { status: 'denied' };
  },
};
