import { getKaranaNameIndex } from '.';

test.each([
  [1, 'Kimstughna', 11],
  [2, 'Bava', 1],
  [9, 'Bava', 1],
  [29, 'Vishti', 7],
  [57, 'Vishti', 7],
  [58, 'Shakuni', 8],
  [60, 'Naga', 10],
])('karana %d is %s', (karana, _name, expectedNameIndex) => {
  expect(getKaranaNameIndex(karana)).toBe(expectedNameIndex);
});
