import { useMemo } from 'react';

import { useToday } from '@/almanac';
import { calculateLunarDate, getHinduWeekday } from '@/panchang';
import { useSetting } from '@/store/use-settings';
import { getIsoWeekday } from '@/time/zoned-time';

import type { SankalpOccasion, SankalpProfile } from './compose-sankalp';

export function useSankalpProfile(): SankalpProfile {
  return {
    userName: useSetting('userName'),
    gotra: useSetting('gotra'),
    grammaticalGender: useSetting('grammaticalGender'),
  };
}

/** A sankalp names the tithi in force as it is spoken, which need not be the one at sunrise. */
export function useSankalpOccasion(): SankalpOccasion {
  const { nowMs, date, location } = useToday();
  const monthSystem = useSetting('monthSystem');
  return useMemo(
    () => ({
      cityName: location?.cityName,
      lunarDate: calculateLunarDate(nowMs),
      weekday: location ? getHinduWeekday(nowMs, location) : getIsoWeekday(date),
      monthSystem,
    }),
    [date, location, monthSystem, nowMs],
  );
}
