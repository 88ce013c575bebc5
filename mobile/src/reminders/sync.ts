import type { CivicEvent } from '@townbell/contract/events';
import { DAY, HOUR } from '@townbell/contract/time';
import type { Notifier, Reminder } from '../device/device';
import { formatMoment } from '../format/times';
import { dotted } from '../format/words';

/** iOS keeps 64 pending notifications at most. */
const MOST_REMINDERS = 60;

type Going = Pick<CivicEvent, 'id' | 'title' | 'venue' | 'startsAt'>;

export const stillGoing = (events: CivicEvent[]): Going[] =>
  events.filter(({ myStatus, cancelledAt }) => myStatus === 'going' && !cancelledAt);

export function reminderTimes(startsAt: string): [dayBefore: Date, hourBefore: Date] {
  const start = Date.parse(startsAt);
  return [new Date(start - DAY), new Date(start - HOUR)];
}

/** Android may deliver a reminder late, so it gives the start time and not "in an hour". */
function remindersFor(events: Going[]): Reminder[] {
  return events
    .flatMap(({ id, title, venue, startsAt }) =>
      reminderTimes(startsAt).map((at) => ({
        eventId: id,
        at,
        title,
        body: dotted(formatMoment(startsAt), venue),
      })),
    )
    .filter(({ at }) => at.getTime() > Date.now())
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_REMINDERS);
}

const summaryOf = (reminders: Reminder[]): string =>
  reminders
    .map(({ at, title, body }) => `${at.getTime()} ${title} ${body}`)
    .sort()
    .join();

/**
 * The notifiers that have been synced since the app started. `scheduled` lists saved requests, whose
 * alarms Android may have dropped while the app was stopped, so the first sync sets every one again.
 */
const syncedSinceStart = new WeakSet<Notifier>();

async function sync(notifier: Notifier, going: Going[]): Promise<void> {
  const wanted = remindersFor(going);
  const scheduled = await notifier.scheduled();

  for (const eventId of new Set([...wanted, ...scheduled].map((reminder) => reminder.eventId))) {
    const isForEvent = (reminder: Reminder): boolean => reminder.eventId === eventId;
    const [want, have] = [wanted.filter(isForEvent), scheduled.filter(isForEvent)];
    if (syncedSinceStart.has(notifier) && summaryOf(want) === summaryOf(have)) continue;
    if (have.length > 0) await notifier.cancel(eventId);
    for (const { at, title, body } of want) await notifier.schedule(eventId, at, { title, body });
  }
  syncedSinceStart.add(notifier);
}

let lastSync = Promise.resolve();

/** Makes the phone's reminders match the events that the user is going to. Calls take turns. */
export function syncReminders(notifier: Notifier, going: Going[]): Promise<void> {
  const turn = (): Promise<void> => sync(notifier, going);
  lastSync = lastSync.then(turn, turn);
  return lastSync;
}
