import {
  addDays,
  countDaysBetween,
  formatIsoDate,
  getIsoWeekday,
  getStartOfDayMs,
  getUtcOffsetMinutes,
  getZonedDate,
  getZonedInstantMs,
  getZonedTime,
  isIsoDate,
  parseIsoDate,
} from './zoned-time';

describe('civil dates', () => {
  test.each(['2027-02-29', '2027-13-01', '2027-1-5', '2027-01-05T00:00', ''])(
    '"%s" is not a date',
    (text) => {
      expect(isIsoDate(text)).toBe(false);
    },
  );

  test('parseIsoDate returns a one-based month', () => {
    expect(parseIsoDate('2028-02-29')).toEqual({ year: 2028, month: 2, day: 29 });
  });

  test('formatIsoDate carries month 13 into the next year', () => {
    expect(formatIsoDate({ year: 2027, month: 13, day: 1 })).toBe('2028-01-01');
  });

  test('addDays counts a leap day', () => {
    expect(addDays('2028-03-01', -2)).toBe('2028-02-28');
  });

  test('countDaysBetween is negative for an earlier date', () => {
    expect(countDaysBetween('2028-01-02', '2027-12-30')).toBe(-3);
  });

  test('Sunday is weekday 7', () => {
    expect(getIsoWeekday('2027-01-10')).toBe(7);
  });
});

describe('time zones', () => {
  const instantMs = Date.parse('2027-01-04T20:00:00Z');

  test('the date and clock time are those of the given zone', () => {
    expect(getZonedDate(instantMs, 'Asia/Kolkata')).toBe('2027-01-05');
    expect(getZonedTime(instantMs, 'Asia/Kolkata')).toEqual({ hour: 1, minute: 30 });
  });

  test('the UTC offset is positive east of Greenwich', () => {
    expect(getUtcOffsetMinutes(instantMs, 'Asia/Kathmandu')).toBe(345);
  });

  test.each([
    ['2027-11-06', '2027-11-06T11:00:00Z'],
    ['2027-11-08', '2027-11-08T12:00:00Z'],
  ])('07:00 in Toronto on %s is %s', (date, expected) => {
    const actualMs = getZonedInstantMs(date, { hour: 7, minute: 0 }, 'America/Toronto');

    expect(actualMs).toBe(Date.parse(expected));
  });

  test('a day whose midnight is skipped starts at 01:00', () => {
    const startMs = getStartOfDayMs('2024-09-08', 'America/Santiago');

    expect(startMs).toBe(Date.parse('2024-09-08T01:00:00-03:00'));
  });

  test('an unknown zone is named in the error', () => {
    expect(() => getZonedDate(instantMs, 'Asia/Kashi')).toThrow('received "Asia/Kashi"');
  });
});
