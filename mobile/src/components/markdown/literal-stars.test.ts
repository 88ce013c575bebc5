import { expect, test } from 'vitest';
import { escapeLiteralStars } from './literal-stars';

test.each([
  ['Dial *347*8#', String.raw`Dial \*347\*8#`],
  ['*737*Amount*Account number#', String.raw`\*737\*Amount\*Account number#`],
  ['**Dial *310#** or *#06#', String.raw`**Dial \*310#** or \*#06#`],
  ['2*3*4', String.raw`2\*3\*4`],
])('the stars that belong to %s are escaped', (typed, escaped) => {
  expect(escapeLiteralStars(typed)).toBe(escaped);
});

test.each(['*Early* and **2027** is #1', '`*347*8#`', 'https://example.org/1*2'])(
  '%s is left as it is',
  (typed) => {
    expect(escapeLiteralStars(typed)).toBe(typed);
  },
);
