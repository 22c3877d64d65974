import { isTimeZone } from '@/time/zoned-time';
import { readDataAsset } from '@test/data-assets';

import { listAllCities, parseCityList } from './city-list';

const HINDI_NAME_PATTERN = /^[\p{Script=Devanagari}\d ().,/–-]+$/u;

const cities = listAllCities(parseCityList(readDataAsset('cities')));
const isIndian = (city) => city.area.aliases.includes('India');
const indianCities = cities.filter(isIndian);

test('every city has coordinates within range', () => {
  expect(cities.filter(({ lat, lon }) => !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))).toEqual(
    [],
  );
});

test('every time zone is a valid zone on land', () => {
  const timeZones = [...new Set(cities.map(({ tz }) => tz))];

  expect(timeZones.filter((tz) => !isTimeZone(tz) || tz.startsWith('Etc/'))).toEqual([]);
});

test('all Indian towns, including those on a border, are in Asia/Kolkata', () => {
  expect(indianCities.length).toBeGreaterThan(7000);
  expect(indianCities.filter(({ tz }) => tz !== 'Asia/Kolkata')).toEqual([]);
});

test('the Hindi name of every city is in Devanagari', () => {
  expect(cities.filter(({ name }) => !HINDI_NAME_PATTERN.test(name.hi))).toEqual([]);
});

test('the Hindi name of every state and country is in Devanagari', () => {
  expect(cities.filter(({ area }) => !HINDI_NAME_PATTERN.test(area.name.hi))).toEqual([]);
});

test.each(['en', 'hi'])('no two cities have the same name and area in language %s', (language) => {
  const labels = cities.map(({ name, area }) => `${name[language]}, ${area.name[language]}`).sort();

  expect(labels.filter((label, index) => label === labels[index - 1])).toEqual([]);
});
