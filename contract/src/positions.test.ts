import { expect, test } from 'vitest';
import { formatDistance, isInNigeria, metresBetween } from './positions.ts';

test.each([
  ['Seme', 6.38, 2.72],
  ['Kamba', 11.85, 3.65],
  ['Illela', 13.73, 5.3],
  ['Maigatari', 12.81, 9.45],
  ['Malam Fatori', 13.67, 13.34],
  ['Rann', 12.27, 14.47],
  ['Mubi', 10.27, 13.27],
  ['Gembu', 6.72, 11.26],
  ['Ikang', 4.79, 8.53],
  ['Brass', 4.31, 6.24],
])('%s, at the edge of the country, is in Nigeria', (_, lat, lng) => {
  expect(isInNigeria({ lat, lng })).toBe(true);
});

test.each([
  ['Cotonou', 6.37, 2.43],
  ['Zinder', 13.8, 8.99],
  ['Bamenda', 5.96, 10.15],
  ['the sea off Lagos', 5.6, 3.35],
])('%s is not in Nigeria', (_, lat, lng) => {
  expect(isInNigeria({ lat, lng })).toBe(false);
});

test('a degree of longitude at the equator is 111 km', () => {
  expect(formatDistance(metresBetween({ lat: 0, lng: 3 }, { lat: 0, lng: 4 }))).toBe('111 km');
});
