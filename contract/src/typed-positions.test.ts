import { expect, test } from 'vitest';
import { metresBetween } from './positions.ts';
import { TypedPosition } from './typed-positions.ts';

const refusalOf = (typed) => TypedPosition.safeParse(typed).error.issues[0].message;

test.each([
  '6.6018, 3.3515',
  '6.6018 3.3515',
  '6,6018; 3,3515',
  '(6.6018° N, 3.3515° E)',
  '3.3515° E, 6.6018° N',
  'Lat 6.6018, Long 3.3515',
  `6°36'06.5"N 3°21'05.4"E`,
  'N 06° 36.108 E 003° 21.090',
  `6°36.108' 3°21.090'`,
  'geo:6.6018,3.3515?q=6.6018,3.3515',
  'https://maps.example/@6.6018,3.3515,17z',
  'https://maps.example/?q=6.6018%2C3.3515',
  'https://www.google.com/maps/place/6.6018,3.3515/@6.4551,3.3841,13z',
])('%s is read as a position', (typed) => {
  expect(metresBetween(TypedPosition.parse(typed), { lat: 6.6018, lng: 3.3515 })).toBeLessThan(2);
});

test("a link to a place gives its pin, and not the map's centre", () => {
  const link =
    'https://www.google.com/maps/place/Square/@6.4551,3.3841,13z/data=!4m6!3m5!8m2!3d6.4474!4d3.4012';

  expect(TypedPosition.parse(link)).toEqual({ lat: 6.4474, lng: 3.4012 });
});

test.each([
  'https://www.google.com/maps/dir/6.6018,3.3515/6.4474,3.4012/@6.52,3.37,12z',
  'https://www.google.com/maps/dir/Ikeja/Lekki/@6.52,3.37,12z',
  '6.6018, 3.3515 to 6.4474, 3.4012',
])('%s holds more than one place', (typed) => {
  expect(refusalOf(typed)).toMatch(/^That holds more than one place/);
});

test.each(['3.3515, 6.6018', '0.0000, 0.0000', '96.6018, 3.3515', '6.6018° S, 3.3515° E'])(
  '%s is not in Nigeria',
  (typed) => {
    expect(refusalOf(typed)).toMatch(/^That is not in Nigeria/);
  },
);

test.each([
  'https://maps.example/x7Yz',
  'https://www.google.com/maps/place/Square/@6.4551,3.3841,13z',
])('%s has no pin', (typed) => {
  expect(refusalOf(typed)).toMatch(/^That link has no pin/);
});

test.each(['', 'Ikeja', '6.6018', 'N 06 09.108 E 003 07.090'])('"%s" is no position', (typed) => {
  expect(refusalOf(typed)).toMatch(/^Use your location/);
});

test.each(['6.6, 3.35', '6.6018 3.35'])('%s is too rough', (typed) => {
  expect(refusalOf(typed)).toMatch(/^That is too rough/);
});
