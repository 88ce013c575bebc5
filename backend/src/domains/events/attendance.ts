import type { Page, SearchQuery } from '@townbell/contract/common';
import type {
  Attendee,
  EventsQuery,
  ListedEvent,
  Rsvp,
  RsvpChoice,
  Turnout,
} from '@townbell/contract/events';
import type { Actor } from '../../core/access.ts';
import { found } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import { pageByName } from '../../core/name-search.ts';
import { toPage } from '../../core/paging.ts';
import { creditedAt, type Timing } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { listEvents } from './queries.ts';
import { refreshAttendance } from './refreshing.ts';
import { countTurnouts, listAttendees, readRsvpOf, saveRsvp } from './rsvp-queries.ts';
import { mustNotBeCancelled, mustNotHaveEnded, readEvent, readEventInScope } from './service.ts';

/** Long pages, since a coordinator's phone fetches the whole list for use with no signal. */
const ATTENDEES_PER_PAGE = 500;

export async function answerEvent(
  services: Services,
  actor: Actor,
  id: string,
  choice: RsvpChoice,
  timing: Timing,
): Promise<Rsvp> {
  const key = { userId: actor.id, clientId: choice.clientId, action: `event.rsvp:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    const event = await readEvent(tx, actor, id);
    const isJoining = choice.status === 'going' && (event.myStatus ?? 'cancelled') === 'cancelled';
    if (isJoining) {
      mustNotBeCancelled(event);
      mustNotHaveEnded(event, creditedAt(timing));
    }
    await saveRsvp(tx, id, actor.id, choice);
    refreshAttendance(services, tx, event);
  });
  return readRsvpOf(services.db, id, actor.id);
}

export async function readAttendees(
  { db, vault }: Services,
  actor: Actor,
  id: string,
  query: SearchQuery,
): Promise<Page<Attendee>> {
  await readEventInScope(db, actor, id);
  return pageByName(vault, query, ATTENDEES_PER_PAGE, (cursor, limit) =>
    listAttendees(db, id, cursor, limit),
  );
}

export async function readTurnout({ db }: Services, actor: Actor, id: string): Promise<Turnout> {
  await readEventInScope(db, actor, id);
  return found((await countTurnouts(db, [id])).get(id), 'event');
}

/** A page of events. Those of a coordinator's own lists come with their turnout. */
export async function readEvents(
  { db, now }: Services,
  actor: Actor,
  query: EventsQuery,
): Promise<Page<ListedEvent>> {
  const page = toPage(await listEvents(db, actor, now(), query));
  if (query.view !== 'managed' && query.view !== 'managedPast') return page;
  const turnouts = await countTurnouts(
    db,
    page.items.map(({ id }) => id),
  );
  return {
    ...page,
    items: page.items.map((event) => ({ ...event, turnout: turnouts.get(event.id) })),
  };
}
