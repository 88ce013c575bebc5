import type { Attendee, CivicEvent, Rsvp, RsvpChoice, Turnout } from '@townbell/contract/events';
import { LAGOS_ZONE } from '@townbell/contract/time';
import type { Sql } from '../../core/database.ts';
import { after } from '../../core/paging.ts';

export interface RsvpRow extends Rsvp {
  /** What a check-in by hand paid, if anything. */
  byHandAwardId: string | null;
  /** How many of its awards were taken back by undoing a check-in. */
  undoneAwards: number;
}

const COLUMNS = `r.id, r.event_id as "eventId", r.user_id as "userId", r.status,
  r.reminder_set as "reminderSet", r.checked_in_at as "checkedInAt", r.arrived_late as "arrivedLate",
  r.time_is_doubtful as "timeIsDoubtful", r.by_hand as "byHand"`;

const RSVP_OF_USER = `
  select ${COLUMNS}, r.by_hand_award_id as "byHandAwardId", r.undone_awards as "undoneAwards"
  from rsvps r where event_id = $1 and user_id = $2`;

export const findRsvp = (sql: Sql, id: string): Promise<Rsvp | undefined> =>
  sql.first(`select ${COLUMNS} from rsvps r where id = $1`, [id]);

export const findRsvpOf = (
  sql: Sql,
  eventId: string,
  userId: string,
): Promise<RsvpRow | undefined> => sql.first(RSVP_OF_USER, [eventId, userId]);

export const readRsvpOf = (sql: Sql, eventId: string, userId: string): Promise<RsvpRow> =>
  sql.one(RSVP_OF_USER, [eventId, userId]);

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
): Promise<(Omit<Attendee, 'fullName'> & { sealedName: Buffer })[]> =>
  sql.rows(
    `select ${COLUMNS}, users.sealed_name as "sealedName",
       (select name from units where id = ward_of(home)) as ward,
       to_char(users.created_at at time zone '${LAGOS_ZONE}', 'YYYY-MM') as "joinedMonth"
     from (
       select * from rsvps where event_id = $1 and status <> 'cancelled' and id > $2 order by id limit $3
     ) r
     join users on users.id = r.user_id left join units home on home.id = users.home_unit_id
     order by r.id`,
    [eventId, after(cursor), limit],
  );

/** Each event's turnout, by its id. */
export async function countTurnouts(sql: Sql, eventIds: string[]): Promise<Map<string, Turnout>> {
  const rows = await sql.rows<Turnout & { id: string }>(
    `select asked.id, counts.* from unnest($1::bigint[]) asked (id), lateral (
       select count(*)::int as rsvps, count(*) filter (where status = 'checkedIn')::int as "checkedIn"
       from rsvps where event_id = asked.id and status <> 'cancelled'
     ) counts`,
    [eventIds],
  );
  return new Map(rows.map(({ id, ...turnout }) => [id, turnout]));
}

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
  checkIn: { at: Date } & Pick<
    RsvpRow,
    'arrivedLate' | 'timeIsDoubtful' | 'byHand' | 'byHandAwardId'
  >,
): Promise<void> {
  const { at, arrivedLate, timeIsDoubtful, byHand, byHandAwardId } = checkIn;
  await sql.run(
    `insert into rsvps
       (event_id, user_id, status, checked_in_at, arrived_late, time_is_doubtful, by_hand, by_hand_award_id)
     values ($1, $2, 'checkedIn', $3, $4, $5, $6, $7)
     on conflict (user_id, event_id) do update
     set status = 'checkedIn', checked_in_at = $3, arrived_late = $4, time_is_doubtful = $5,
       by_hand = $6, by_hand_award_id = $7, event_moved = false`,
    [eventId, userId, at, arrivedLate, timeIsDoubtful, byHand, byHandAwardId],
  );
}

export async function saveUndoneCheckIn(
  sql: Sql,
  id: string,
  { tookBackAward }: { tookBackAward: boolean },
): Promise<void> {
  await sql.run(
    `update rsvps set status = 'going', checked_in_at = null, arrived_late = false,
       time_is_doubtful = false, by_hand = false, by_hand_award_id = null,
       undone_awards = undone_awards + $2
     where id = $1`,
    [id, tookBackAward ? 1 : 0],
  );
}

/** Those who had checked in are going again, and see that the event has moved. */
export async function resetCheckIns(sql: Sql, eventId: string): Promise<void> {
  await sql.run(
    `update rsvps set status = 'going', event_moved = true, checked_in_at = null,
       arrived_late = false, time_is_doubtful = false, by_hand = false, by_hand_award_id = null
     where event_id = $1 and status = 'checkedIn'`,
    [eventId],
  );
}
