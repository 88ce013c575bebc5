import { expect, test } from 'vitest';
import { formatDistance, metresBetween, readPosition } from './positions.ts';

test.each([
  '6.6018, 3.3515',
  '6.6018 3.3515',
  '6,6018; 3,3515',
  '(6.6018° N, 3.3515° E)',
  'https://maps.example/@6.6018,3.3515,17z',
  `6°36'06.5"N 3°21'05.4"E`,
])('%s is read as a position', (typed) => {
  expect(metresBetween(readPosition(typed), { lat: 6.6018, lng: 3.3515 })).toBeLessThan(2);
});

test.each(['', 'Ikeja', '6.6018', '96.6018, 3.3515', 'https://maps.example/x7Yz'])(
  '"%s" is no position',
  (typed) => {
    expect(readPosition(typed)).toBeUndefined();
  },
);

test('a degree of longitude at the equator is 111 km', () => {
  expect(formatDistance(metresBetween({ lat: 0, lng: 3 }, { lat: 0, lng: 4 }))).toBe('111 km');
});
