import {
  EVENT_POINTS,
  type CheckInCode,
  type CivicEvent,
  type EventDetails,
  type EventsQuery,
  type NewEvent,
} from '@townbell/contract/events';
import { DAY } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { inView } from '../../core/filters.ts';
import { PAGE_LIMIT } from '../../core/paging.ts';

/** Events as member $1 sees them. */
const EVENTS = `
  select e.id, e.unit_id as "unitId", unit_ref(u) as unit, e.title, e.type, e.venue, e.lat, e.lng,
    e.starts_at as "startsAt", e.ends_at as "endsAt", ${EVENT_POINTS} as points,
    e.created_by as "createdBy", e.cancelled_at as "cancelledAt",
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

/** A page, after event $3, of those that end after $2. A cancelled one is listed for those who were going. */
const pageWhere = (condition: string): string =>
  `${EVENTS}
   where e.ends_at >= $2 and (e.cancelled_at is null or mine.status = 'going') and ${condition}
     and ($3::bigint is null or (e.starts_at, e.id) > (select starts_at, id from events where id = $3))
   order by e.starts_at, e.id limit ${PAGE_LIMIT}`;

export function listEvents(
  sql: Sql,
  actor: Actor,
  now: Date,
  { view, cursor }: EventsQuery,
): Promise<CivicEvent[]> {
  const since = view === 'managed' ? new Date(now.getTime() - 7 * DAY) : now;
  const area = inView('e.unit_id', 4, actor, view);
  return sql.rows(pageWhere(area.condition), [actor.id, since, cursor, ...area.values]);
}

/** The events still to come that a member is going to, soonest first. */
export const listGoing = (
  sql: Sql,
  userId: string,
  now: Date,
  limit: number,
): Promise<CivicEvent[]> =>
  sql.rows(
    `${EVENTS} where mine.status <> 'cancelled' and e.cancelled_at is null and e.ends_at >= $2
     order by e.starts_at, e.id limit ${limit}`,
    [userId, now],
  );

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
    `insert into events (title, type, starts_at, ends_at, venue, lat, lng, unit_id, created_by, client_id, checkin_code)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) returning id`,
    [...valuesOf(event), event.unitId, createdBy, event.clientId, code],
  );

export async function updateEvent(sql: Sql, id: string, event: EventDetails): Promise<void> {
  await sql.run(
    `with told as (
       update rsvps r set event_moved = true from events e
       where e.id = $8 and r.event_id = $8 and r.status = 'going'
         and (e.starts_at, e.venue, e.lat, e.lng) <> ($3, $5, $6, $7)
     )
     update events set (title, type, starts_at, ends_at, venue, lat, lng) = ($1, $2, $3, $4, $5, $6, $7)
     where id = $8`,
    [...valuesOf(event), id],
  );
}

export async function markCancelled(sql: Sql, id: string, now: Date): Promise<void> {
  await sql.run('update events set cancelled_at = coalesce(cancelled_at, $2) where id = $1', [
    id,
    now,
  ]);
}

export const readCode = (sql: Sql, id: string): Promise<CheckInCode> =>
  sql.one('select checkin_code as code from events where id = $1', [id]);

export async function replaceCode(sql: Sql, id: string, code: string, now: Date): Promise<void> {
  await sql.run(
    'update events set previous_code = checkin_code, checkin_code = $2, code_renewed_at = $3 where id = $1',
    [id, code, now],
  );
}

/** The event that a code was for at `madeAt`. Should two events share it, `likelyId` is preferred. */
export const findEventWithCode = (
  sql: Sql,
  code: string,
  likelyId: string,
  madeAt: Date,
): Promise<{ id: string } | undefined> =>
  sql.first(
    `select id from events
     where checkin_code = $1 or (id = $2 and previous_code = $1 and code_renewed_at > $3)
     order by id = $2 desc limit 1`,
    [code, likelyId, madeAt],
  );

export const wasCodeRenewedSince = async (sql: Sql, id: string, time: Date): Promise<boolean> =>
  (await sql.first('select from events where id = $1 and code_renewed_at > $2', [id, time])) !==
  undefined;
