import { DAY, HOUR, SECOND } from '@townbell/contract/time';
import { expect, test } from 'vitest';
import { timingOf, wasInTime } from './queued.ts';

const at = (clock) => new Date(`2030-01-16T${clock}:00Z`);
const NOON = at('12:00');

/** Work that arrives at noon from a phone that last heard from us at 09:00. */
const timingWhenPhoneSays = (waited, sinceContact = 3 * HOUR) =>
  timingOf(
    {
      headers: {
        'queued-for': String(waited / SECOND),
        'last-contact': at('09:00').toISOString(),
        'since-contact': String(sinceContact / SECOND),
      },
    },
    NOON,
  );

test('a phone whose clock kept time is believed', () => {
  expect(timingWhenPhoneSays(HOUR)).toEqual({
    madeAt: at('11:00'),
    earliestAt: at('09:00'),
    receivedAt: NOON,
    isDoubtful: false,
  });
});

test('work made while the clock was a year behind is dated no earlier than the last contact', () => {
  expect(timingWhenPhoneSays(365 * DAY)).toMatchObject({ madeAt: at('09:00'), isDoubtful: true });
});

test('work made while the clock was ahead is dated no later than its arrival', () => {
  expect(timingWhenPhoneSays(-DAY)).toMatchObject({ madeAt: NOON, isDoubtful: true });
});

test('a clock that was put forward an hour makes the time doubtful', () => {
  expect(timingWhenPhoneSays(2 * HOUR, 4 * HOUR).isDoubtful).toBe(true);
});

test('a phone that names no last contact is taken at its word', () => {
  expect(timingOf({ headers: { 'queued-for': '3600' } }, NOON)).toMatchObject({
    madeAt: at('11:00'),
    earliestAt: at('11:00'),
    isDoubtful: false,
  });
});

test.each(['31536000', '-5', 'soon', '1e99'])(
  'with no last contact, a wait of %s is doubtful and dated at its arrival',
  (seconds) => {
    expect(timingOf({ headers: { 'queued-for': seconds } }, NOON)).toMatchObject({
      madeAt: NOON,
      isDoubtful: true,
    });
  },
);

test.each(['yesterday', '0001-01-01T00:00:00Z', '2099-01-01T00:00:00Z'])(
  'a last contact of %s is passed over',
  (contact) => {
    const headers = { 'queued-for': '3600', 'last-contact': contact };

    expect(timingOf({ headers }, NOON).madeAt).toEqual(at('11:00'));
  },
);

test.each([
  ['10:00', true],
  ['08:00', false],
])('work with a doubtful time, last in contact at 09:00, meets a limit of %s: %s', (limit, met) => {
  expect(wasInTime(timingWhenPhoneSays(-DAY), at(limit))).toBe(met);
});
