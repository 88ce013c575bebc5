import { DAY, HOUR, MINUTE } from '@townbell/contract/time';
import { expect, test } from 'vitest';
import { formatMadeAt } from './made-at';

const TEN_O_CLOCK = Date.parse('2030-01-12T10:00:00+01:00');

test.each([
  ['right', 0],
  ['five hours slow', -5 * HOUR],
  ['a day fast', DAY],
])('an item shows its true time on a phone whose clock is %s', (_, error) => {
  const lastContact = { serverTime: TEN_O_CLOCK, phoneTime: TEN_O_CLOCK + error };
  const madeAt = lastContact.phoneTime + 20 * MINUTE;

  expect(formatMadeAt({ madeAt, lastContact }, TEN_O_CLOCK + HOUR)).toBe('Today 10:20');
});

test("an item made after the phone's clock was reset shows no time", () => {
  const lastContact = { serverTime: TEN_O_CLOCK, phoneTime: TEN_O_CLOCK };

  expect(formatMadeAt({ madeAt: 0, lastContact }, TEN_O_CLOCK)).toBeUndefined();
});
