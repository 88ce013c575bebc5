import { expect, test } from 'vitest';
import { readableName } from './units';

test.each([
  ['OPEN SPACE, FERRY RD./BY THE WELL III', 'Open Space, Ferry Rd./By The Well III'],
  ["ST. MARY'S LGEA SCHOOL", "St. Mary's LGEA School"],
  ['Ward de la Paix', 'Ward de la Paix'],
])('%s reads as %s', (listed, shown) => {
  expect(readableName(listed)).toBe(shown);
});
