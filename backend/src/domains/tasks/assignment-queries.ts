import type { Review } from '@townbell/contract/common';
import type {
  Assignment,
  Completion,
  SlotHolder,
  Task,
  WaitingCompletion,
} from '@townbell/contract/tasks';
import type { Sql } from '../../core/database.ts';
import { after, PAGE_LIMIT } from '../../core/paging.ts';
import type { Timing } from '../../core/queued.ts';

export interface AssignmentRow extends Assignment {
  dueAt: string;
  /** True even once it is overdue, until it is ended. See `slots.ts`. */
  holdsSlot: boolean;
  /** The accept was made with no signal, and arrived after the deadline. */
  acceptedLate: boolean;
}

export interface WaitingRow extends Omit<WaitingCompletion, 'volunteerName'> {
  sealedName: Buffer;
}

/** An assignment `a` at time $1. */
const COLUMNS = `a.id, a.task_id as "taskId", a.user_id as "userId",
  assignment_status(a, $1) as status, a.points, a.note, a.photo_count as "photoCount",
  media_urls('assignment', a.id) as "photoUrls", a.arrived_late as "arrivedLate",
  a.reviewer_id as "reviewerId", a.reason, a.updated_at as "updatedAt", a.due_at as "dueAt",
  a.time_is_doubtful as "timeIsDoubtful", a.accepted_late as "acceptedLate",
  a.status in ('accepted', 'submitted', 'approved') as "holdsSlot"`;

export const findAssignment = (
  sql: Sql,
  now: Date,
  id: string | null,
): Promise<AssignmentRow | undefined> =>
  sql.first(`select ${COLUMNS} from assignments a where a.id = $2`, [now, id]);

export const findCompletion = (
  sql: Sql,
  now: Date,
  userId: string,
  clientId: string,
): Promise<Assignment | undefined> =>
  sql.first(`select ${COLUMNS} from assignments a where a.user_id = $2 and a.client_id = $3`, [
    now,
    userId,
    clientId,
  ]);

export const listAssignmentsOf = (sql: Sql, now: Date, userId: string): Promise<Assignment[]> =>
  sql.rows(`select ${COLUMNS} from assignments a where a.user_id = $2 order by a.id`, [
    now,
    userId,
  ]);

/** Other users' completions in an area, oldest assignment first. */
export const listWaiting = (
  sql: Sql,
  now: Date,
  reviewerId: string,
  areaCode: string,
  cursor?: string,
): Promise<WaitingRow[]> =>
  sql.rows(
    `select ${COLUMNS}, (select title from tasks where id = a.task_id) as "taskTitle",
       earlier_rejection(a) as "earlierRejection",
       (select sealed_name from users where id = a.user_id) as "sealedName"
     from assignments a
     where a.status = 'submitted' and a.user_id <> $2 and in_area(a.unit_code, $3, ${areaCode.length})
       and a.id > (select $4::bigint)
     order by a.id limit ${PAGE_LIMIT}`,
    [now, reviewerId, areaCode, after(cursor)],
  );

/** The users whom a task's `acceptedCount` counts. */
export const listHolders = (
  sql: Sql,
  now: Date,
  taskId: string,
  cursor?: string,
): Promise<(Omit<SlotHolder, 'name'> & { sealedName: Buffer })[]> =>
  sql.rows(
    `select a.user_id as id, a.status, (select sealed_name from users where id = a.user_id) as "sealedName"
     from assignments a
     where a.task_id = $2 and a.user_id > $3 and a.status in ('accepted', 'submitted', 'approved')
       and assignment_status(a, $1) <> 'expired'
     order by a.user_id limit ${PAGE_LIMIT}`,
    [now, taskId, after(cursor)],
  );

/** Those at work on a task who have since moved out of its unit. */
export const listHoldersLivingElsewhere = (sql: Sql, task: Task): Promise<{ userId: string }[]> =>
  sql.rows(
    `select a.user_id as "userId"
     from assignments a join users on users.id = a.user_id join units home on home.id = users.home_unit_id
     where a.task_id = $1 and a.status = 'accepted' and $2 <> all(home.path)`,
    [task.id, task.unitId],
  );

export const findPhotoAccess = (
  sql: Sql,
  id: string,
): Promise<{ userId: string; photoCount: number; code: string } | undefined> =>
  sql.first(
    'select user_id as "userId", photo_count as "photoCount", unit_code as code from assignments where id = $1',
    [id],
  );

export async function countAccepted(sql: Sql, now: Date, userId: string): Promise<number> {
  const { count } = await sql.one<{ count: number }>(
    `select count(*)::int from assignments a where a.user_id = $2 and assignment_status(a, $1) = 'accepted'`,
    [now, userId],
  );
  return count;
}

export const insertAssignment = (
  sql: Sql,
  now: Date,
  taskId: string,
  userId: string,
): Promise<Assignment> =>
  sql.one(
    `insert into assignments as a (updated_at, task_id, user_id, status, due_at, points, accepted_late, unit_code)
     select $1, t.id, $3, 'accepted', deadline, points, deadline < $1, u.code
     from tasks t join units u on u.id = t.unit_id where t.id = $2
     for key share of u -- waits for an import that is changing the unit's code
     returning ${COLUMNS}`,
    [now, taskId, userId],
  );

export async function deleteAssignment(sql: Sql, id: string): Promise<void> {
  await sql.run('delete from assignments where id = $1', [id]);
}

export const saveCompletion = (
  sql: Sql,
  { receivedAt, isDoubtful }: Timing,
  id: string,
  completion: Completion,
): Promise<Assignment> =>
  sql.one(
    `update assignments a set status = 'submitted', updated_at = $1, arrived_late = due_at < $1,
       client_id = $3, note = $4, photo_count = $5, time_is_doubtful = $6
     where id = $2 returning ${COLUMNS}`,
    [receivedAt, id, completion.clientId, completion.note, completion.photoCount, isDoubtful],
  );

export const saveReview = (
  sql: Sql,
  now: Date,
  id: string,
  reviewerId: string,
  review: Review,
): Promise<Assignment> =>
  sql.one(
    `update assignments a set updated_at = $1, reviewer_id = $3, status = $4, reason = nullif($5, '')
     where id = $2 returning ${COLUMNS}`,
    [now, id, reviewerId, review.status, review.reason],
  );

export async function updatePhotoCount(sql: Sql, id: string, count: number): Promise<void> {
  await sql.run('update assignments set photo_count = $2 where id = $1', [id, count]);
}

/** Puts right each assignment's copy of its unit's code, after a new register has changed some. */
export async function recodeAssignments(sql: Sql): Promise<void> {
  await sql.run(
    `update assignments set unit_code = u.code from tasks t join units u on u.id = t.unit_id
     where t.id = task_id and u.previous_code is not null and unit_code <> u.code`,
  );
}
