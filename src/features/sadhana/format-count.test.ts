import { formatCount } from './format-count';

test('digits are grouped by thousand, lakh and crore', () => {
  const actual = [0, 108, 1188, 12_500, 125_000, 10_000_000].map(formatCount);

  expect(actual).toEqual(['0', '108', '1,188', '12,500', '1,25,000', '1,00,00,000']);
});
