import { readDataAsset } from '@test/data-assets';
import { FakeClock } from '@test/fakes/fake-clock';

import { listAllCities, parseCityList } from './city-list';
import { resolvePosition } from './resolve-position';

const cities = listAllCities(parseCityList(readDataAsset('cities')));

function resolveOnDevice(lat: number, lon: number, timeZone: string) {
  return resolvePosition({ lat, lon }, cities, Object.assign(new FakeClock(), { timeZone }));
}

test('a position is rounded and named by the nearest city', () => {
  expect(resolveOnDevice(27.5712, 77.6789, 'Asia/Kolkata')).toEqual({
    lat: 27.57,
    lon: 77.68,
    tz: 'Asia/Kolkata',
    cityName: { en: 'Vrindavan', hi: 'वृंदावन' },
  });
});

test('a position in an inner suburb is named by its well-known city', () => {
  const suburb = cities.find(({ name }) => name.en === 'Islington');

  expect(resolveOnDevice(suburb.lat, suburb.lon, 'Europe/London').cityName.en).toBe('London');
});

test.each([
  ['Asia/Kolkata', 'Raxaul', 'Asia/Kolkata'],
  ['Asia/Calcutta', 'Raxaul', 'Asia/Kolkata'],
  ['Asia/Kathmandu', 'Birgunj', 'Asia/Kathmandu'],
])('on the border of India and Nepal, a device in %s is in %s', (deviceTz, name, tz) => {
  expect(resolveOnDevice(27, 84.87, deviceTz)).toMatchObject({ tz, cityName: { en: name } });
});

test('zones that differ only in winter are told apart in summer time', () => {
  // Needles, California, whose nearest listed cities are in Arizona.
  expect(resolveOnDevice(34.85, -114.61, 'America/Los_Angeles').tz).toBe('America/Los_Angeles');
});

test("a traveller's device that is still on home time does not decide the zone", () => {
  expect(resolveOnDevice(43.7, -79.4, 'Asia/Kolkata').tz).toBe('America/Toronto');
});

test("far from every listed city, the device's zone is used", () => {
  expect(resolveOnDevice(-27.15, -109.43, 'Pacific/Easter').tz).toBe('Pacific/Easter');
});

test("an invalid device zone gives the nearest city's", () => {
  expect(resolveOnDevice(52.63, -1.13, 'Invalid/Zone').tz).toBe('Europe/London');
});

test('the nearest city can be across the antimeridian', () => {
  expect(resolveOnDevice(-16.7, -179.9, 'Pacific/Fiji').cityName.en).toBe('Labasa');
});
