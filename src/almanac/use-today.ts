import { useMemo } from 'react';

import { getCachedPanchang, type Panchang } from '@/panchang';
import { usePlatform } from '@/services/services-context';
import type { UserLocation } from '@/store/settings';
import { useSetting } from '@/store/use-settings';
import { useNowMs } from '@/time/use-now';
import { getZonedDate, type IsoDate } from '@/time/zoned-time';

export type Today = {
  nowMs: number;
  /** The chosen location's time zone, or the device's while there is no location. */
  tz: string;
  /** The civil date in `tz`. */
  date: IsoDate;
} & ({ location: UserLocation; panchang: Panchang } | { location: null; panchang: null });

/** Updates each minute, and on a return from the background. */
export function useToday(): Today {
  const { clock } = usePlatform();
  const location = useSetting('location');
  const nowMs = useNowMs();
  return useMemo(() => {
    const tz = location?.tz ?? clock.getTimeZone();
    const date = getZonedDate(nowMs, tz);
    return location
      ? { nowMs, tz, date, location, panchang: getCachedPanchang(date, location) }
      : { nowMs, tz, date, location, panchang: null };
  }, [clock, location, nowMs]);
}
