import { scopeOf } from '@townbell/contract/accounts';
import type { NewTask, Task, TaskDetails, TasksQuery } from '@townbell/contract/tasks';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export interface TaskRow extends Task {
  myAssignmentId: string | null;
}

/** Tasks as user $1 sees them at time $2. `acceptedCount` leaves out assignments that have expired. */
const TASKS = `
  select t.id, t.unit_id as "unitId", unit_ref(u) as unit, u.level, t.title, t.description,
    t.points, t.deadline, t.slots, task_status(t, $2) as status, t.version,
    t.created_by as "createdBy", t.closed_at as "closedAt",
    t.accepted_count - (
      select count(*)::int from assignments where task_id = t.id and status = 'accepted' and due_at < $2
    ) as "acceptedCount",
    mine.id as "myAssignmentId", mine.status as "myStatus", mine.reason as "myReason",
    mine.earlier_rejection as "myEarlierRejection",
    case when mine.status not in ('rejected', 'expired') then mine.points end as "myPoints"
  from tasks t
  join units u on u.id = t.unit_id
  left join lateral (
    select a.id, assignment_status(a, $2) as status, a.reason, a.points, earlier_rejection(a)
    from assignments a where a.user_id = $1 and a.task_id = t.id order by a.id desc limit 1
  ) mine on true`;

export const findTask = (
  sql: Sql,
  userId: string,
  now: Date,
  id: string,
): Promise<TaskRow | undefined> => sql.first(`${TASKS} where t.id = $3`, [userId, now, id]);

export const findTaskByClientId = (
  sql: Sql,
  userId: string,
  now: Date,
  clientId: string,
): Promise<TaskRow | undefined> =>
  sql.first(`${TASKS} where t.created_by = $1 and t.client_id = $3`, [userId, now, clientId]);

/** Those of `TASKS` before id $3, and of level $4 and status $5 where those are given. */
const FILTERED_TASKS = `${TASKS}
  where t.id < $3 and ($4::text is null or u.level = $4) and ($5::text is null or task_status(t, $2) = $5)`;

const TAKEN_TASKS = `${FILTERED_TASKS}
  and t.id in (select task_id from assignments where user_id = $1) and mine.status = any($6)
  order by t.id desc limit ${PAGE_LIMIT}`;

const NEARBY_TASKS = `${FILTERED_TASKS}
  and t.unit_id = any($6) and ($5 = 'closed' or (t.closed_at is null and t.deadline >= $2))
  order by t.id desc limit ${PAGE_LIMIT}`;

const TASKS_NEARBY_OR_IN_SCOPE = `${FILTERED_TASKS}
  and (u.id = any($6) or starts_with(u.code, $7))
  and ($5 = 'closed' or (t.closed_at is null and t.deadline >= $2))
  order by t.id desc limit ${PAGE_LIMIT}`;

export function listTasks(
  sql: Sql,
  actor: Actor,
  now: Date,
  { view, cursor, level, status }: TasksQuery,
): Promise<TaskRow[]> {
  const filters = [actor.id, now, before(cursor), level, status];
  const scope = scopeOf(actor)?.code;

  if (view === 'mine') return sql.rows(TAKEN_TASKS, [...filters, ['accepted', 'submitted']]);
  if (view === 'finished')
    return sql.rows(TAKEN_TASKS, [...filters, ['approved', 'rejected', 'expired']]);
  if (view === 'managed')
    return sql.unpreparedRows(TASKS_NEARBY_OR_IN_SCOPE, [...filters, [], scope]);
  if (view === 'nearby' || scope === undefined)
    return sql.rows(NEARBY_TASKS, [...filters, actor.homePath]);
  return sql.unpreparedRows(TASKS_NEARBY_OR_IN_SCOPE, [...filters, actor.homePath, scope]);
}

/** The nearest open tasks that the user has not taken. */
export const listSuggestedTasks = (sql: Sql, actor: Actor, now: Date): Promise<TaskRow[]> =>
  sql.rows(
    `${TASKS}
     where t.unit_id = any($3) and t.deadline >= $2 and task_status(t, $2) = 'open'
       and (mine.status is null or mine.status in ('rejected', 'expired'))
     order by cardinality(u.path) desc, t.deadline, t.id limit 3`,
    [actor.id, now, actor.homePath],
  );

/** Makes the writes to one task and its assignments take turns. */
export async function lockTask(tx: Transaction, id: string): Promise<void> {
  await tx.run('select from tasks where id = $1 for no key update', [id]);
}

export const insertTask = (sql: Sql, createdBy: string, task: NewTask): Promise<{ id: string }> =>
  sql.one(
    `insert into tasks (created_by, client_id, unit_id, title, description, points, deadline, slots)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning id`,
    [
      createdBy,
      task.clientId,
      task.unitId,
      task.title,
      task.description,
      task.points,
      task.deadline,
      task.slots,
    ],
  );

export async function updateTask(sql: Sql, id: string, task: TaskDetails): Promise<void> {
  await sql.run(
    `with moved as (update assignments set due_at = $5 where task_id = $1 and status = 'accepted')
     update tasks set title = $2, description = $3, points = $4, deadline = $5, slots = $6,
       version = version + 1
     where id = $1`,
    [id, task.title, task.description, task.points, task.deadline, task.slots],
  );
}

export async function markClosed(sql: Sql, id: string, now: Date): Promise<void> {
  await sql.run('update tasks set closed_at = $2 where id = $1', [id, now]);
}
