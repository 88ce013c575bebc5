import { NATION } from '@townbell/contract/units';
import { expect, test } from 'vitest';
import { placeWithin, readableName } from './units';

test.each([
  ['OPEN SPACE, FERRY RD./BY THE WELL III', 'Open Space, Ferry Rd./By The Well III'],
  ["ST. MARY'S LGEA SCHOOL", "St. Mary's LGEA School"],
  ['Ward de la Paix', 'Ward de la Paix'],
])('%s reads as %s', (listed, shown) => {
  expect(readableName(listed)).toBe(shown);
});

const LAGOS = { level: 'state', name: 'LAGOS', code: '24', trail: [] };
const WARD = { level: 'ward', name: 'OPEBI', code: '24/11/01', trail: ['IKEJA', 'LAGOS'] };
const PU = {
  level: 'pu',
  name: 'OPEN SPACE',
  code: '24/11/01/003',
  trail: ['OPEBI', 'IKEJA', 'LAGOS'],
};

test.each([
  ['Unit 003', PU, WARD],
  ['Unit 003, Opebi, Ikeja', PU, LAGOS],
  ['Opebi, Ikeja, Lagos', WARD, NATION],
  ['', WARD, WARD],
])('a place is named as far up as the area it is listed in: "%s"', (shown, unit, area) => {
  expect(placeWithin(unit, area)).toBe(shown);
});
