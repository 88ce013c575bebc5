import { expect, test } from 'vitest';
import { pointsForDonation, TypedAmount } from './donations.ts';

test.each(['5000', '5,000', '₦5000', '₦ 5,000.00', 'N5000'])('%s is 500,000 kobo', (typed) => {
  expect(TypedAmount.parse(typed)).toBe(500_000);
});

test.each(['99', '5,000,001', '100.50', '5k', ''])(
  '"%s" is not an amount that we take',
  (typed) => {
    expect(TypedAmount.safeParse(typed).success).toBe(false);
  },
);

test.each([
  [999, 0],
  [1000, 1],
  [5999, 5],
  [5_000_000, 100],
])('₦%i earns %i points', (naira, points) => {
  expect(pointsForDonation(naira * 100)).toBe(points);
});
