import { roundToMinute } from '@/locales/formatters';
import { calculateFestivalWindow, getCachedPanchang, getRahuKaal, hasOverlap } from '@/panchang';
import { getZonedDate, MS_PER_MINUTE } from '@/time/zoned-time';
import { FakeRelease } from '@test/fakes/fake-release';
import { TORONTO, TROMSO, VARANASI } from '@test/locations';

import { findNextOccurrence, listPoojaOccurrences } from './pooja-occurrences';
import { suggestTime, type SuggestedWindow } from './time-suggestion';

const release = new FakeRelease();
const { items } = release.getIndex();
const festivals = items
  .filter(({ kind }) => kind === 'festival')
  .map(({ id }) => release.getEntity(id));
const BEFORE_DIWALI = '2027-10-26T09:41:00+05:30';

function suggestForPooja(poojaId: string, isoInstant: string, location = VARANASI) {
  const pooja = release.getEntity(poojaId);
  const nowMs = Date.parse(isoInstant);
  const date = getZonedDate(nowMs, location.tz);
  const today = {
    nowMs,
    date,
    location,
    tz: location.tz,
    panchang: getCachedPanchang(date, location),
  };
  const occurrence = findNextOccurrence(
    listPoojaOccurrences(pooja, festivals, date, location),
    today,
  );
  return suggestTime({ timing: pooja, nowMs, location }, occurrence) as SuggestedWindow;
}

test("a festival pooja takes its festival's date and window at the location", () => {
  const { startMs, endMs } = calculateFestivalWindow(
    release.getEntity('diwali'),
    '2027-10-28',
    TORONTO,
  );

  const suggestion = suggestForPooja('diwali-lakshmi-pooja', BEFORE_DIWALI, TORONTO);

  expect(suggestion).toEqual({
    type: 'window',
    date: '2027-10-28',
    periodId: 'pradosha',
    startMs,
    endMs,
  });
});

test.each([VARANASI, TORONTO])(
  'in $cityName.en, no festival pooja has a window that is past or in Rahu Kaal',
  (location) => {
    const poojas = items.filter(
      ({ kind, category }) => kind === 'pooja' && category === 'festival',
    );

    const failedPoojas = poojas.filter(({ id }) => {
      const window = suggestForPooja(id, BEFORE_DIWALI, location);
      if (window.type !== 'window' || window.endMs <= Date.parse(BEFORE_DIWALI)) return true;
      return hasOverlap(window, getRahuKaal(getCachedPanchang(window.date, location)));
    });

    expect(poojas).not.toHaveLength(0);
    expect(failedPoojas).toEqual([]);
  },
);

describe('Guru Purnima on Monday 3 July 2023, whose morning contains Rahu Kaal', () => {
  const date = '2023-07-03';
  const occurrence = { festival: release.getEntity('guru-purnima'), date };
  const panchang = getCachedPanchang(date, VARANASI);
  const rahuKaal = getRahuKaal(panchang);
  const suggestAt = (time: string) =>
    suggestTime(
      {
        timing: { timeOfDay: 'morning', durationMin: 30 },
        nowMs: Date.parse(`${date}T${time}:00+05:30`),
        location: VARANASI,
      },
      occurrence,
    );

  test('the window ends where Rahu Kaal starts, and the whole window is reported', () => {
    const { startMs, endMs } = calculateFestivalWindow(occurrence.festival, date, VARANASI);

    expect(suggestAt('04:00')).toMatchObject({
      startMs,
      endMs: rahuKaal.startMs,
      festivalRange: { startMs, endMs },
    });
  });

  test('the window moves after Rahu Kaal once the pooja no longer fits before it', () => {
    expect(suggestAt('06:45')).toMatchObject({ startMs: rahuKaal.endMs });
  });
});

describe('Karwa Chauth on 18 October 2027, whose rite ends at moonrise', () => {
  const formatInstant = (time: string) => `2027-10-18T${time}:00-04:00`;
  const suggestAt = (time: string, location = TORONTO) =>
    suggestForPooja('karwa-chauth-pooja', formatInstant(time), location);

  test.each([
    ['before moonrise, the window runs from sunset to moonrise', '12:00', '19:59'],
    ['after moonrise, the window lasts one more hour', '20:25', '20:59'],
  ])('%s', (_title, time, expectedEndTime) => {
    const { startMs, endMs, moonriseMs } = suggestAt(time);

    expect([startMs, endMs, moonriseMs].map(roundToMinute)).toEqual(
      ['18:29', expectedEndTime, '19:59'].map(formatInstant).map(Date.parse),
    );
  });

  test('the window has passed an hour after moonrise', () => {
    expect(suggestAt('21:00')).toEqual({ type: 'passed' });
  });

  test('where the moon rises soon after sunset, the window still holds the whole pooja', () => {
    const trondheim = { ...TROMSO, lat: 63.43, lon: 10.4 };

    const { startMs, endMs, moonriseMs } = suggestAt('06:00', trondheim);

    expect([startMs, endMs]).toEqual([moonriseMs - 50 * MS_PER_MINUTE, moonriseMs]);
  });
});

test('after the window, on the festival day, the pooja does not move to next year', () => {
  expect(suggestForPooja('diwali-lakshmi-pooja', '2027-10-29T22:00:00+05:30')).toEqual({
    type: 'passed',
  });
});

test('on the day after the festival, the pooja moves to next year', () => {
  expect(suggestForPooja('diwali-lakshmi-pooja', '2027-10-30T08:00:00+05:30').date).toBe(
    '2028-10-17',
  );
});

test('a midnight pooja keeps its festival after the civil date has changed', () => {
  const suggestion = suggestForPooja('janmashtami-pooja', '2027-08-26T00:30:00-04:00', TORONTO);

  expect(suggestion).toMatchObject({ date: '2027-08-25', periodId: 'nishita' });
});

test('a pooja of two festivals takes the nearer one', () => {
  expect(suggestForPooja('navratri-ghatasthapana', BEFORE_DIWALI).date).toBe('2028-03-27');
});

test("a festival without a window takes the pooja's time of day", () => {
  const suggestion = suggestForPooja('govardhan-annakut-pooja', BEFORE_DIWALI);

  expect(suggestion).toMatchObject({ date: '2027-10-30', periodId: 'morning' });
});

test('Ekadashi Pooja takes the next Ekadashi', () => {
  expect(suggestForPooja('ekadashi-pooja', BEFORE_DIWALI).date).toBe('2027-11-10');
});

test.each(['ganesh-pooja', 'ekadashi-pooja'])('%s has no window in polar night', (poojaId) => {
  expect(suggestForPooja(poojaId, '2027-12-12T09:00:00+01:00', TROMSO)).toEqual({
    type: 'unavailable',
  });
});
