import { createTwelveHourPanchang, parseIstTime } from '@test/fixtures/panchang-times';

const MONDAY = '2027-01-04';
const WEDNESDAY = '2027-01-06';

test('Brahma muhurat runs from 96 to 48 minutes before sunrise', () => {
  expect(createTwelveHourPanchang(MONDAY).muhurats).toContainEqual({
    name: 'brahma',
    start: parseIstTime(MONDAY, '04:24'),
    end: parseIstTime(MONDAY, '05:12'),
  });
});

test('Abhijit is the eighth fifteenth of the daytime', () => {
  expect(createTwelveHourPanchang(MONDAY).muhurats).toContainEqual({
    name: 'abhijit',
    start: parseIstTime(MONDAY, '11:36'),
    end: parseIstTime(MONDAY, '12:24'),
  });
});

test('Wednesday has no Abhijit', () => {
  expect(createTwelveHourPanchang(WEDNESDAY).muhurats.map(({ name }) => name)).toEqual(['brahma']);
});
