import { getStartOfDayMs } from '@/time/zoned-time';

import { listIntegers } from './arithmetic';
import { getLocalHourMs, getYearRange, toIsoDate } from './civil-day';

test.each(['America/Toronto', 'America/Santiago', 'Australia/Lord_Howe', 'Africa/Cairo'])(
  'weekly offset samples give the exact midnight of every day in %s',
  (tz) => {
    const { firstDay, lastDay } = getYearRange(2027);
    const epochDays = listIntegers(firstDay, lastDay);

    const actual = epochDays.map((epochDay) => getLocalHourMs(epochDay, 0, tz));

    expect(actual).toEqual(epochDays.map((epochDay) => getStartOfDayMs(toIsoDate(epochDay), tz)));
  },
);
