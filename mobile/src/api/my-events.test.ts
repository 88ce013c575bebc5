import { HOUR } from '@townbell/contract/time';
import { expect, test } from 'vitest';
import { nextEventOf } from './my-events';

const NOW = Date.parse('2027-01-09T09:00:00Z');
const anEvent = (details = {}) => ({
  myStatus: 'going',
  endsAt: new Date(NOW + HOUR).toISOString(),
  cancelledAt: null,
  ...details,
});
const nextOf = (...events) => nextEventOf(events, NOW);

test('an event yet to be attended comes before one that the user has checked in to', () => {
  const going = anEvent();

  expect(nextOf(anEvent({ myStatus: 'checkedIn' }), going)).toBe(going);
});

test('with nothing else planned, the event that the user is at is next', () => {
  const attending = anEvent({ myStatus: 'checkedIn' });

  expect(nextOf(attending)).toBe(attending);
});

test.each([
  ['has ended', { endsAt: new Date(NOW - HOUR).toISOString() }],
  ['is cancelled', { cancelledAt: new Date(NOW).toISOString() }],
])('an event that %s is never next', (_state, details) => {
  expect(nextOf(anEvent(details))).toBeUndefined();
});
