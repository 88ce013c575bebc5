import type { CivicEvent, Rsvp, RsvpChoice } from '@townbell/contract/events';
import type { Sql } from '../../core/database.ts';
import { after } from '../../core/paging.ts';

const COLUMNS = `r.id, r.event_id as "eventId", r.user_id as "userId", r.status,
  r.reminder_set as "reminderSet", r.checked_in_at as "checkedInAt", r.arrived_late as "arrivedLate",
  r.time_is_doubtful as "timeIsDoubtful"`;

export const findRsvp = (sql: Sql, id: string): Promise<Rsvp | undefined> =>
  sql.first(`select ${COLUMNS} from rsvps r where id = $1`, [id]);

export const readRsvpOf = (sql: Sql, eventId: string, userId: string): Promise<Rsvp> =>
  sql.one(`select ${COLUMNS} from rsvps r where event_id = $1 and user_id = $2`, [eventId, userId]);

export const listRsvpsOf = (sql: Sql, userId: string): Promise<Rsvp[]> =>
  sql.rows(`select ${COLUMNS} from rsvps r where user_id = $1 order by id`, [userId]);

/** Those going to an event who do not live in its unit. */
export const listGoersLivingElsewhere = (
  sql: Sql,
  event: CivicEvent,
): Promise<{ userId: string }[]> =>
  sql.rows(
    `select r.user_id as "userId"
     from rsvps r join users on users.id = r.user_id join units home on home.id = users.home_unit_id
     where r.event_id = $1 and r.status <> 'cancelled' and $2 <> all(home.path)`,
    [event.id, event.unitId],
  );

export const listAttendees = (
  sql: Sql,
  eventId: string,
  cursor: string | undefined,
  limit: number,
): Promise<(Rsvp & { sealedName: Buffer })[]> =>
  sql.rows(
    `select ${COLUMNS}, (select sealed_name from users where id = r.user_id) as "sealedName"
     from rsvps r where event_id = $1 and status <> 'cancelled' and id > $2 order by id limit $3`,
    [eventId, after(cursor), limit],
  );

/** An RSVP never undoes a check-in. */
export async function saveRsvp(
  sql: Sql,
  eventId: string,
  userId: string,
  { status, reminderSet }: RsvpChoice,
): Promise<void> {
  await sql.run(
    `insert into rsvps as r (event_id, user_id, status, reminder_set) values ($1, $2, $3, $4)
     on conflict (user_id, event_id) do update set status = $3, reminder_set = $4, event_moved = false
     where r.status <> 'checkedIn'`,
    [eventId, userId, status, reminderSet],
  );
}

export async function saveCheckIn(
  sql: Sql,
  eventId: string,
  userId: string,
  checkIn: { at: Date; arrivedLate: boolean; timeIsDoubtful: boolean },
): Promise<void> {
  await sql.run(
    `insert into rsvps as r (event_id, user_id, status, checked_in_at, arrived_late, time_is_doubtful)
     values ($1, $2, 'checkedIn', $3, $4, $5)
     on conflict (user_id, event_id) do update
     set status = 'checkedIn', checked_in_at = $3, arrived_late = $4, time_is_doubtful = $5,
       event_moved = false
     where r.status <> 'checkedIn'`,
    [eventId, userId, checkIn.at, checkIn.arrivedLate, checkIn.timeIsDoubtful],
  );
}

/** Those who had checked in are going again, and see that the event has moved. */
export async function resetCheckIns(sql: Sql, eventId: string): Promise<void> {
  await sql.run(
    `update rsvps set status = 'going', event_moved = true, checked_in_at = null,
       arrived_late = false, time_is_doubtful = false
     where event_id = $1 and status = 'checkedIn'`,
    [eventId],
  );
}
