import { expect, test } from 'vitest';
import { endFor } from './event-times';

const at = (day, hour) => new Date(Date.UTC(2030, 0, day, hour)).toISOString();

test('an event that is moved keeps its length', () => {
  expect(endFor(at(19, 9), { startsAt: at(12, 10), endsAt: at(12, 15) })).toBe(at(19, 14));
});

test('an event with no end yet is given two hours', () => {
  expect(endFor(at(12, 10), { startsAt: '', endsAt: '' })).toBe(at(12, 12));
});

test('an end that was picked before the start stays', () => {
  expect(endFor(at(12, 10), { startsAt: '', endsAt: at(12, 17) })).toBe(at(12, 17));
});

test('an end that was too early is put after the new start', () => {
  expect(endFor(at(12, 10), { startsAt: at(12, 9), endsAt: at(11, 9) })).toBe(at(12, 12));
});
