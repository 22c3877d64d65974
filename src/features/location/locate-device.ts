import type { Coordinates, PlatformServices } from '@/platform/platform-services';
import type { UserLocation } from '@/store/settings';

import { listAllCities, loadCityList } from './city-list';
import { resolvePosition } from './resolve-position';

const POSITION_TIMEOUT_MS = 10_000;

export const LOCATION_FAILURES = ['denied', 'disabled', 'unavailable'] as const;
export type LocationFailure = (typeof LOCATION_FAILURES)[number];
export type LocationResult = { location: UserLocation } | { failure: LocationFailure };

type LocationPlatform = Pick<PlatformServices, 'clock' | 'files' | 'location'>;

/** Rejects when there is no fix within POSITION_TIMEOUT_MS. */
function readPosition({ clock, location }: LocationPlatform): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    location
      .getLastKnownPosition()
      .catch(() => null)
      .then((position) => position ?? location.getCurrentPosition())
      .finally(cancelTimer)
      .then(resolve, reject);
  });
}

/** Requests the permission and finds the device's location. Never rejects. */
export async function locateDevice(platform: LocationPlatform): Promise<LocationResult> {
  try {
    if (!(await platform.location.requestPermission())) return { failure: 'denied' };
    if (!(await platform.location.isEnabled())) return { failure: 'disabled' };
    const position = await readPosition(platform);
    const cities = listAllCities(await loadCityList(platform.files));
    return { location: resolvePosition(position, cities, platform.clock) };
  } catch {
    return { failure: 'unavailable' };
  }
}
