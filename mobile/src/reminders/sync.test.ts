import { DAY, HOUR } from '@townbell/contract/time';
import { RecordingNotifier } from '@townbell/dev/device/recording-notifier';
import { expect, test } from 'vitest';
import { syncReminders } from './sync';

const NOW = Date.now();
const startingIn = (ms, id = '1') => ({
  id,
  title: 'Town hall',
  venue: 'The square',
  startsAt: new Date(NOW + ms).toISOString(),
});
const hoursAhead = (notifier) => notifier.reminders.map(({ at }) => (at - NOW) / HOUR);

async function afterSyncs(...lists) {
  const notifier = new RecordingNotifier();
  for (const going of lists) await syncReminders(notifier, going);
  return notifier;
}

test('reminders come 24 hours and 1 hour before the start', async () => {
  expect(hoursAhead(await afterSyncs([startingIn(48 * HOUR)]))).toEqual([24, 47]);
});

test('a time already past is skipped', async () => {
  expect(hoursAhead(await afterSyncs([startingIn(2 * HOUR)]))).toEqual([1]);
});

test('reminders follow an event that moves', async () => {
  expect(hoursAhead(await afterSyncs([startingIn(48 * HOUR)], [startingIn(72 * HOUR)]))).toEqual([
    48, 71,
  ]);
});

test('syncing again with no change asks nothing of the phone', async () => {
  const going = [startingIn(48 * HOUR)];

  expect((await afterSyncs(going, going)).calls).toHaveLength(2);
});

test('only the soonest 60 are set', async () => {
  const going = Array.from({ length: 40 }, (_, i) => startingIn((41 - i) * DAY, String(i)));

  const hours = hoursAhead(await afterSyncs(going));

  expect(hours.length).toBe(60);
  expect(Math.max(...hours)).toBe(31 * 24 - 1);
});

test('after a cold start, reminders that the phone still lists are set again', async () => {
  const going = [startingIn(48 * HOUR)];
  const restarted = new RecordingNotifier();
  restarted.reminders = (await afterSyncs(going)).reminders;

  await syncReminders(restarted, going);

  expect(restarted.calls.map(([call]) => call)).toEqual(['cancel', 'schedule', 'schedule']);
});
