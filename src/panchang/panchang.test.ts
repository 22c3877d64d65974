import { NEW_DELHI, TROMSO, VARANASI } from '@test/fixtures/panchang-locations';
import {
  createTwelveHourPanchang,
  formatIstTime,
  parseIstTime,
} from '@test/fixtures/panchang-times';

import { calculatePanchang, getCachedPanchang } from '.';

describe('calculatePanchang', () => {
  test('Amavasya ends at the nearest new moon, not a month later', () => {
    const [tithi] = calculatePanchang('2020-04-23', NEW_DELHI).tithi;

    expect(tithi.index).toBe(30);
    expect(Math.abs(tithi.endMs - Date.parse('2020-04-23T02:25:51Z'))).toBeLessThan(15_000);
  });

  test('sunrise belongs to the local date when the UTC date is the previous one', () => {
    const lucknow = { lat: 26.8486, lon: 80.8024, tz: 'Asia/Kolkata' };

    const { sunrise } = calculatePanchang('2020-04-30', lucknow);

    expect(formatIstTime(sunrise)).toBe('05:29');
    expect(new Date(sunrise ?? 0).toISOString()).toMatch(/^2020-04-29/);
  });

  test('Rahu Kaal follows an overridden sunrise and sunset', () => {
    expect(createTwelveHourPanchang('2027-01-04')).toMatchObject({
      rahuStart: parseIstTime('2027-01-04', '07:30'),
      rahuEnd: parseIstTime('2027-01-04', '09:00'),
    });
  });

  test('polar night has no sunrise, Rahu Kaal or muhurat', () => {
    expect(calculatePanchang('2027-12-21', TROMSO)).toMatchObject({
      sunrise: null,
      sunset: null,
      rahuStart: null,
      rahuEnd: null,
      muhurats: [],
    });
  });

  test.each([90, -90])('every end time is finite at latitude %d', (lat) => {
    const location = { lat, lon: 0, tz: 'UTC' };

    const { tithi, nakshatra, yoga, karana } = calculatePanchang('2027-06-21', location);

    const segments = [...tithi, ...nakshatra, ...yoga, ...karana];
    expect(segments.filter(({ endMs }) => !Number.isFinite(endMs))).toEqual([]);
  });

  test('rejects a date that does not exist', () => {
    expect(() => calculatePanchang('2027-02-30', NEW_DELHI)).toThrow(
      'date must be a valid YYYY-MM-DD date, received "2027-02-30"',
    );
  });

  test.each([
    [{ lat: 91 }, 'lat must be between -90 and 90, received 91'],
    [{ lat: NaN }, 'lat must be between -90 and 90, received NaN'],
    [{ lon: -181 }, 'lon must be between -180 and 180, received -181'],
    [{ tz: 'India/Delhi' }, 'tz must be an IANA time zone, received "India/Delhi"'],
    [{ tz: '' }, 'tz must be an IANA time zone, received ""'],
  ])('rejects a location with %p', (invalidField, expectedMessage) => {
    const location = { ...NEW_DELHI, ...invalidField };

    expect(() => calculatePanchang('2027-01-04', location)).toThrow(expectedMessage);
  });
});

describe('getCachedPanchang', () => {
  test('returns the same object for an equal location', () => {
    const panchang = getCachedPanchang('2027-01-04', NEW_DELHI);

    expect(getCachedPanchang('2027-01-04', { ...NEW_DELHI })).toBe(panchang);
  });

  test('keeps a separate entry for each location', () => {
    getCachedPanchang('2027-10-26', NEW_DELHI);

    expect(formatIstTime(getCachedPanchang('2027-10-26', VARANASI).sunrise)).toBe('06:01');
  });
});
