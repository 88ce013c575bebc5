import type { Rsvp, RsvpChoice } from '@townbell/contract/events';
import type { Sql } from '../../core/database.ts';
import { after } from '../../core/paging.ts';

const COLUMNS = `r.id, r.event_id as "eventId", r.user_id as "userId", r.status,
  r.reminder_set as "reminderSet", r.checked_in_at as "checkedInAt", r.arrived_late as "arrivedLate"`;

export const findRsvp = (sql: Sql, id: string): Promise<Rsvp | undefined> =>
  sql.first(`select ${COLUMNS} from rsvps r where id = $1`, [id]);

export const readRsvpOf = (sql: Sql, eventId: string, userId: string): Promise<Rsvp> =>
  sql.one(`select ${COLUMNS} from rsvps r where event_id = $1 and user_id = $2`, [eventId, userId]);

export const listRsvpsOf = (sql: Sql, userId: string): Promise<Rsvp[]> =>
  sql.rows(`select ${COLUMNS} from rsvps r where user_id = $1 order by id`, [userId]);

export const listGoers = (sql: Sql, eventId: string): Promise<{ userId: string }[]> =>
  sql.rows(`select user_id as "userId" from rsvps where event_id = $1 and status = 'going'`, [
    eventId,
  ]);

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

/** A check-in is never undone. */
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
  at: Date,
  arrivedLate: boolean,
): Promise<void> {
  await sql.run(
    `insert into rsvps as r (event_id, user_id, status, checked_in_at, arrived_late)
     values ($1, $2, 'checkedIn', $3, $4)
     on conflict (user_id, event_id) do update
     set status = 'checkedIn', checked_in_at = $3, arrived_late = $4, event_moved = false
     where r.status <> 'checkedIn'`,
    [eventId, userId, at, arrivedLate],
  );
}
