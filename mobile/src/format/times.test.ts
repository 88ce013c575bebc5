import { afterEach, expect, test, vi } from 'vitest';
import { formatMoment, formatRecent } from './times';

afterEach(() => vi.restoreAllMocks());

const setNow = (time) => vi.spyOn(Date, 'now').mockReturnValue(Date.parse(time));

test('a 15:00 Lagos event shows as 15:00 on a phone in another zone', () => {
  setNow('2027-01-07T12:00:00Z');

  expect(formatMoment('2027-01-09T15:00:00+01:00')).toBe('Sat 9 Jan, 15:00');
});

test('"today" ends at midnight in Lagos', () => {
  setNow('2027-01-07T23:30:00Z');

  expect(formatRecent('2027-01-07T22:45:00Z')).toBe('Yesterday 23:45');
});
