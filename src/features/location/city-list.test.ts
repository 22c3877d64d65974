import { statSync } from 'node:fs';

import { isTimeZone } from '@/time/zoned-time';

import { loadAllCities } from './city-list';

const cities = loadAllCities();
const isIndian = (city) => city.area.aliases.includes('India');
const indianCities = cities.filter(isIndian);

test('importing the module does not evaluate the city file', () => {
  const evaluateCityFile = jest.fn();
  jest.resetModules();
  jest.doMock('@assets/cities.gen.json', evaluateCityFile);

  jest.requireActual('./city-list');

  expect(evaluateCityFile).not.toHaveBeenCalled();
});

test('the city file is smaller than 600 KB', () => {
  expect(statSync('assets/cities.gen.json').size).toBeLessThan(600_000);
});

test('every English name is ASCII, since one other character would double their size', () => {
  expect(cities.filter(({ name }) => /[^ -~]/.test(name))).toEqual([]);
});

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

test('the 300 largest Indian cities have Hindi names', () => {
  expect(indianCities.slice(0, 300).filter(({ hindiName }) => !hindiName)).toEqual([]);
});

test('at least 80 cities abroad have Hindi names', () => {
  const namedCities = cities.filter((city) => city.hindiName && !isIndian(city));

  expect(namedCities.length).toBeGreaterThanOrEqual(80);
});

test('every Indian state and every country has a Hindi name', () => {
  expect(cities.filter(({ area }) => /[a-z]/i.test(area.name.hi.split(', ').at(-1)))).toEqual([]);
});

test('no two cities have the same name and area', () => {
  const labels = cities.map(({ name, area }) => `${name}, ${area.name.en}`);

  expect(new Set(labels).size).toBe(labels.length);
});
