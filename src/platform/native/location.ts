import * as Location from 'expo-location';

import type { Coordinates, LocationService } from '../platform-services';

/** An older position can be from before a flight. */
const MAX_POSITION_AGE_MS = 30 * 60_000;

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location: LocationService = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return position && getCoordinates(position);
  },
  getCurrentPosition: async () =>
    getCoordinates(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })),
};
