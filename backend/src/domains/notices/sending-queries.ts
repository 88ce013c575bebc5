import type { NoticeKind } from '@townbell/contract/notices';
import type { Sql } from '../../core/database.ts';

export interface NewNotice {
  kind: NoticeKind;
  subjectId: string | null;
  /** It is about a report that is hidden from the user's account. */
  hidden?: boolean;
}

export interface Recipient {
  userId: string;
}

/** The notice takes the place of an earlier one like it, and is new again. */
const REPLACING_EARLIER = `on conflict (user_id, kind, subject_id) do update
  set id = default, read_at = null, hidden = excluded.hidden, created_at = excluded.created_at`;

export const insertForUser = (
  sql: Sql,
  userId: string,
  { kind, subjectId, hidden = false }: NewNotice,
  now: Date,
): Promise<number> =>
  sql.run(
    `insert into notices (user_id, kind, subject_id, hidden, created_at)
     values ($1, $2, $3, $4, $5) ${REPLACING_EARLIER}`,
    [userId, kind, subjectId, hidden, now],
  );

// Each statement for many users locks their rows, and so skips an account that is being deleted.

export const insertForTaskHolders = (
  sql: Sql,
  { kind, subjectId }: NewNotice,
  exceptId: string,
  now: Date,
): Promise<Recipient[]> =>
  sql.rows(
    `insert into notices (user_id, kind, subject_id, created_at)
     select users.id, $1, a.task_id, $4 from assignments a join users on users.id = a.user_id
     where a.task_id = $2 and a.status = 'accepted' and a.due_at >= $4 and users.id <> $3
     for key share of users
     ${REPLACING_EARLIER} returning user_id as "userId"`,
    [kind, subjectId, exceptId, now],
  );

export const insertForEventGoers = (
  sql: Sql,
  { kind, subjectId }: NewNotice,
  exceptId: string,
  now: Date,
): Promise<Recipient[]> =>
  sql.rows(
    `insert into notices (user_id, kind, subject_id, created_at)
     select users.id, $1, r.event_id, $4 from rsvps r join users on users.id = r.user_id
     where r.event_id = $2 and r.status <> 'cancelled' and users.id <> $3
     for key share of users
     ${REPLACING_EARLIER} returning user_id as "userId"`,
    [kind, subjectId, exceptId, now],
  );

export const insertForOfficers = (
  sql: Sql,
  kind: NoticeKind,
  exceptId: string,
  now: Date,
): Promise<Recipient[]> =>
  sql.rows(
    `insert into notices (user_id, kind, created_at)
     select id, $1, $3 from users where role = 'officer' and id <> $2 for key share
     returning user_id as "userId"`,
    [kind, exceptId, now],
  );

/** Once for each deadline: a task that is given more time is nearly due again later. */
export const insertForTasksDueBy = (sql: Sql, dueBy: Date, now: Date): Promise<Recipient[]> =>
  sql.rows(
    `insert into notices (user_id, kind, subject_id, created_at)
     select users.id, 'task.due', a.task_id, $2 from assignments a join users on users.id = a.user_id
     where a.status = 'accepted' and a.due_at between $2 and $1 and not exists (
       select from notices told
       where (told.user_id, told.kind, told.subject_id) = (a.user_id, 'task.due', a.task_id)
         and told.created_at >= a.due_at - ($1::timestamptz - $2::timestamptz)
     )
     for key share of users
     ${REPLACING_EARLIER} returning user_id as "userId"`,
    [dueBy, now],
  );

/** Its author has read it already. */
export const insertForUnit = (
  sql: Sql,
  unitId: string,
  { kind, subjectId }: NewNotice,
  authorId: string,
  now: Date,
): Promise<number> =>
  sql.run(
    `with notice as (
       insert into notices (unit_id, kind, subject_id, created_at) values ($1, $2, $3, $5) returning id
     )
     insert into notice_reads (user_id, notice_id, read_at) select $4, id, $5 from notice`,
    [unitId, kind, subjectId, authorId, now],
  );

export const deleteForUnit = (
  sql: Sql,
  unitId: string,
  { kind, subjectId }: NewNotice,
): Promise<number> =>
  sql.run('delete from notices where unit_id = $1 and kind = $2 and subject_id = $3', [
    unitId,
    kind,
    subjectId,
  ]);
