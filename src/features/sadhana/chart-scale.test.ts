import { calculateAxisMax } from './chart-scale';

test('the axis ends on whole malas, or on tens for small counts', () => {
  expect([0, 11, 51, 64, 108, 109, 1188].map(calculateAxisMax)).toEqual([
    108, 20, 60, 108, 108, 216, 1188,
  ]);
});
