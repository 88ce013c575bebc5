import type { CivicEvent } from '@townbell/contract/events';
import { isRefused, type OutboxItem } from '../outbox/item';

export const isQueuedAnswer = (item: OutboxItem): boolean =>
  item.kind === 'event.rsvp' && !isRefused(item);

/** The user's events as they will be once the RSVPs in the outbox have arrived, soonest first. */
export function withQueuedAnswers(confirmed: CivicEvent[], outbox: OutboxItem[]): CivicEvent[] {
  const byId = new Map(confirmed.map((event) => [event.id, event]));
  for (const { expected } of outbox.filter(isQueuedAnswer)) {
    const answered = expected as CivicEvent;
    byId.set(answered.id, { ...(byId.get(answered.id) ?? answered), myStatus: answered.myStatus });
  }
  return [...byId.values()]
    .filter(({ myStatus }) => myStatus !== 'cancelled')
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
}

/** The soonest that the user has yet to attend or, failing that, the one that they are at. */
export function nextEventOf(mine: CivicEvent[], now: number): CivicEvent | undefined {
  const current = mine.filter(
    ({ endsAt, cancelledAt }) => Date.parse(endsAt) >= now && !cancelledAt,
  );
  return current.find(({ myStatus }) => myStatus === 'going') ?? current[0];
}
