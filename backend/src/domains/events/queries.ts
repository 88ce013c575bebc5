import { scopeOf } from '@townbell/contract/accounts';
import {
  EVENT_POINTS,
  type CivicEvent,
  type EventDetails,
  type EventsQuery,
  type NewEvent,
} from '@townbell/contract/events';
import { HOUR } from '@townbell/contract/time';
import { type Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { PAGE_LIMIT } from '../../core/paging.ts';

/** A phone keeps the code and attendance list of each, and a state may have hundreds. */
const MOST_TO_RUN_SOON = 10;

/** An event stays current this long after its end, while its attendance is put in order. */
const JUST_ENDED_MS = 6 * HOUR;

/** Events as user $1 sees them. */
const EVENTS = `
  select e.id, e.unit_id as "unitId", unit_ref(u) as unit, e.title, e.type, e.venue, e.lat, e.lng,
    e.description, e.starts_at as "startsAt", e.ends_at as "endsAt", ${EVENT_POINTS} as points,
    e.created_by as "createdBy", e.cancelled_at as "cancelledAt", e.version,
    mine.status as "myStatus", coalesce(mine.event_moved, false) as "hasMoved"
  from events e
  join units u on u.id = e.unit_id
  left join rsvps mine on mine.event_id = e.id and mine.user_id = $1`;

export const findEvent = (sql: Sql, userId: string, id: string): Promise<CivicEvent | undefined> =>
  sql.first(`${EVENTS} where e.id = $2`, [userId, id]);

export const findEventByClientId = (
  sql: Sql,
  userId: string,
  clientId: string,
): Promise<CivicEvent | undefined> =>
  sql.first(`${EVENTS} where e.created_by = $1 and e.client_id = $2`, [userId, clientId]);

/** Those of `EVENTS` that end after $2 and follow event $3. A cancelled one is for those who were going. */
const LISTED_EVENTS = `${EVENTS}
  where e.ends_at >= $2 and (e.cancelled_at is null or mine.status = 'going')
    and ($3::bigint is null or (e.starts_at, e.id) > (select starts_at, id from events where id = $3))`;

const NEARBY_EVENTS = `${LISTED_EVENTS} and e.unit_id = any($4)
  order by e.starts_at, e.id limit ${PAGE_LIMIT}`;

const EVENTS_NEARBY_OR_IN_SCOPE = `${LISTED_EVENTS} and (u.id = any($4) or starts_with(u.code, $5))
  order by e.starts_at, e.id limit ${PAGE_LIMIT}`;

/** Those of `EVENTS` that started before event $3. */
const EARLIER_EVENTS = `${EVENTS}
  where ($3::bigint is null or (e.starts_at, e.id) < (select starts_at, id from events where id = $3))`;

const PAST_EVENTS = `${EARLIER_EVENTS} and e.ends_at < $2 and e.cancelled_at is null
    and e.id = any(array(
      select id from events where unit_id = any($4)
      union select event_id from rsvps where user_id = $1 and status <> 'cancelled'
    ))
  order by e.starts_at desc, e.id desc limit ${PAGE_LIMIT}`;

const PAST_EVENTS_IN_SCOPE = `${EARLIER_EVENTS}
    and (e.ends_at < $2 or e.cancelled_at is not null) and starts_with(u.code, $4)
  order by e.starts_at desc, e.id desc limit ${PAGE_LIMIT}`;

export function listEvents(
  sql: Sql,
  actor: Actor,
  now: Date,
  { view, cursor }: EventsQuery,
): Promise<CivicEvent[]> {
  if (view === 'soon') return listToRunSoon(sql, actor, now);
  if (view === 'past') return sql.rows(PAST_EVENTS, [actor.id, now, cursor, actor.homePath]);
  const scope = scopeOf(actor)?.code;
  if (view === 'managedPast')
    return sql.unpreparedRows(PAST_EVENTS_IN_SCOPE, [actor.id, now, cursor, scope]);
  if (view === 'managed') {
    const since = new Date(now.getTime() - JUST_ENDED_MS);
    return sql.unpreparedRows(EVENTS_NEARBY_OR_IN_SCOPE, [actor.id, since, cursor, [], scope]);
  }
  const nearby = [actor.id, now, cursor, actor.homePath];
  if (view === 'nearby' || scope === undefined) return sql.rows(NEARBY_EVENTS, nearby);
  return sql.unpreparedRows(EVENTS_NEARBY_OR_IN_SCOPE, [...nearby, scope]);
}

/** The events still to come that a user is going to, soonest first. */
export const listGoing = (
  sql: Sql,
  userId: string,
  now: Date,
  limit: number,
  withCancelled = false,
): Promise<CivicEvent[]> =>
  sql.rows(
    `${EVENTS} where mine.status <> 'cancelled' and e.ends_at >= $2 and ($3 or e.cancelled_at is null)
     order by e.starts_at, e.id limit ${limit}`,
    [userId, now, withCancelled],
  );

/** Events in a coordinator's scope that are on, or start within a day: their own, then those near home. */
function listToRunSoon(sql: Sql, actor: Actor, now: Date): Promise<CivicEvent[]> {
  return sql.unpreparedRows(
    `${EVENTS}
     where e.ends_at >= $2 and e.starts_at <= $2 + interval '1 day' and e.cancelled_at is null
       and starts_with(u.code, $3)
     order by e.created_by is not distinct from $1 desc, e.unit_id = any($4) desc, e.starts_at, e.id
     limit ${MOST_TO_RUN_SOON}`,
    [actor.id, now, scopeOf(actor)?.code, actor.homePath],
  );
}

const valuesOf = (event: EventDetails): unknown[] => [
  event.title,
  event.type,
  event.startsAt,
  event.endsAt,
  event.venue,
  event.lat,
  event.lng,
];

export const insertEvent = (
  sql: Sql,
  createdBy: string,
  event: NewEvent,
  code: string,
): Promise<{ id: string }> =>
  sql.one(
    `insert into events (title, type, starts_at, ends_at, venue, lat, lng, unit_id, created_by, client_id,
       checkin_code, description)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) returning id`,
    [...valuesOf(event), event.unitId, createdBy, event.clientId, code, event.description ?? ''],
  );

export async function updateEvent(sql: Sql, id: string, event: EventDetails): Promise<void> {
  await sql.run(
    `with told as (
       update rsvps r set event_moved = true from events e
       where e.id = $8 and r.event_id = $8 and r.status = 'going'
         and (e.starts_at, e.venue, e.lat, e.lng) <> ($3, $5, $6, $7)
     )
     update events set (title, type, starts_at, ends_at, venue, lat, lng) = ($1, $2, $3, $4, $5, $6, $7),
       description = coalesce($9, description), version = version + 1
     where id = $8`,
    [...valuesOf(event), id, event.description],
  );
}

export async function markCancelled(sql: Sql, id: string, now: Date): Promise<void> {
  await sql.run('update events set cancelled_at = $2 where id = $1', [id, now]);
}

/** Makes coordinators' writes to one event take turns. */
export async function lockEvent(tx: Transaction, id: string): Promise<void> {
  await tx.run('select from events where id = $1 for no key update', [id]);
}
