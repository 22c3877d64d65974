import { createFormatters } from './formatters';
import { createI18n } from './i18n';

const english = createFormatters(createI18n('en').t);
const hindi = createFormatters(createI18n('hi').t);
const parseIndianTime = (time) => Date.parse(`2027-10-26T${time}+05:30`);
const createRange = (start, end) => ({
  startMs: parseIndianTime(start),
  endMs: parseIndianTime(end),
});

test('a time is rounded to the nearest minute', () => {
  expect(english.formatTime(parseIndianTime('11:59:40'), 'Asia/Kolkata')).toBe('12:00 PM');
});

test('a range within one period names the period once', () => {
  const range = createRange('14:31', '15:56');

  expect(hindi.formatTimeRange(range, 'Asia/Kolkata')).toBe('दोपहर 2:31 – 3:56');
});

test('a range across noon names both periods', () => {
  const range = createRange('11:19', '12:04');

  expect(english.formatTimeRange(range, 'Asia/Kolkata')).toBe('11:19 AM – 12:04 PM');
});

test('a Hindi date has Hindi names and Latin digits', () => {
  expect(hindi.formatDate('2027-10-26')).toBe('मंगलवार, 26 अक्टूबर');
});

test.each([
  [640_000, '640 KB'],
  [2_440_000, '2.4 MB'],
  [86_300_000, '86 MB'],
])('%d bytes read as %s', (bytes, expected) => {
  expect(english.formatBytes(bytes)).toBe(expected);
});

test('a short range across noon omits the second period in Hindi only', () => {
  const range = createRange('11:19', '12:04');

  expect(hindi.formatShortTimeRange(range, 'Asia/Kolkata')).toBe('सुबह 11:19 – 12:04');
  expect(english.formatShortTimeRange(range, 'Asia/Kolkata')).toBe('11:19 AM – 12:04 PM');
});
