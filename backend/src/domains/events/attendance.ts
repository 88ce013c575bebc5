import type { Page, SearchQuery } from '@townbell/contract/common';
import type { Attendee, Rsvp, RsvpChoice } from '@townbell/contract/events';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { conflict } from '../../core/errors.ts';
import { pageByName } from '../../core/name-search.ts';
import type { Parts } from '../../core/parts.ts';
import type { Timing } from '../../core/queued.ts';
import { listAttendees, readRsvpOf, saveRsvp } from './rsvp-queries.ts';
import { mustNotBeCancelled, readEvent, readManagedEvent } from './service.ts';

/** Long pages, so that most events' whole list is on the phone for use with no signal. */
const ATTENDEES_PER_PAGE = 100;

export async function answerEvent(
  sql: Sql,
  actor: Actor,
  id: string,
  choice: RsvpChoice,
  { madeAt }: Timing,
): Promise<Rsvp> {
  const event = await readEvent(sql, actor, id);
  const isJoining = choice.status === 'going' && (event.myStatus ?? 'cancelled') === 'cancelled';
  if (isJoining) {
    mustNotBeCancelled(event);
    if (madeAt > new Date(event.endsAt)) throw conflict('eventEnded', 'This event has ended.');
  }
  await saveRsvp(sql, id, actor.id, choice);
  return readRsvpOf(sql, id, actor.id);
}

export async function readAttendees(
  { db, vault }: Parts,
  actor: Actor,
  id: string,
  query: SearchQuery,
): Promise<Page<Attendee>> {
  await readManagedEvent(db, actor, id);
  return pageByName(vault, query, ATTENDEES_PER_PAGE, (cursor, limit) =>
    listAttendees(db, id, cursor, limit),
  );
}
