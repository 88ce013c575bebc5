import { expect, test } from 'vitest';
import { readWholeNumber } from './typed-numbers.ts';

test.each(['5000', '5,000', ' 5 000 ', '05000', '5000.00'])('"%s" is 5000', (typed) => {
  expect(readWholeNumber(typed)).toBe(5000);
});

test.each(['', '5.000', '50,00', '12.5', '-3', '1e3'])(
  '"%s" is not taken for a whole number',
  (typed) => {
    expect(readWholeNumber(typed)).toBeNaN();
  },
);
