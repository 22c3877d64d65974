import { useMemo } from 'react';

import { usePlatform } from '@/services/services-context';
import { useNowMs } from '@/time/use-now';
import { getZonedDate, type IsoDate } from '@/time/zoned-time';

/** Today in the device's time zone, which dates practice. The Panchang's date can differ. */
export function useDeviceDate(): IsoDate {
  const { clock } = usePlatform();
  const nowMs = useNowMs();
  return useMemo(() => getZonedDate(nowMs, clock.getTimeZone()), [clock, nowMs]);
}
