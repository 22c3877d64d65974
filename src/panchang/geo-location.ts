import { validateTimeZone } from '@/time/zoned-time';

/** Degrees north, degrees east and an IANA time zone. */
export type GeoLocation = { lat: number; lon: number; tz: string };

/** Throws a RangeError that names the invalid field. */
export function validateLocation({ lat, lon, tz }: GeoLocation): void {
  if (!Number.isFinite(lat) || Math.abs(lat) > 90) {
    throw new RangeError(`lat must be between -90 and 90, received ${lat}`);
  }
  if (!Number.isFinite(lon) || Math.abs(lon) > 180) {
    throw new RangeError(`lon must be between -180 and 180, received ${lon}`);
  }
  validateTimeZone(tz);
}

export function formatLocationKey({ lat, lon, tz }: GeoLocation): string {
  return `${lat},${lon},${tz}`;
}
