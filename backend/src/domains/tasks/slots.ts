import type { Sql } from '../../core/database.ts';

/*
 * The rule for slots: an accept takes one when it arrives, if one is free, and keeps it until its
 * assignment is withdrawn, rejected or ended. `tasks.accepted_count` is the number taken.
 *
 * The deadline alone gives no slot to anyone else, since work done in time may still be on its way.
 * Unfinished assignments are ended when a coordinator closes the task or reopens it.
 */

/** False when none is free. */
export async function takeSlot(sql: Sql, taskId: string): Promise<boolean> {
  const taken = await sql.run(
    'update tasks set accepted_count = accepted_count + 1 where id = $1 and accepted_count < slots',
    [taskId],
  );
  return taken === 1;
}

/** Adds a slot to a full task, and takes it. */
export async function takeExtraSlot(sql: Sql, taskId: string): Promise<void> {
  await sql.run(
    `update tasks set accepted_count = accepted_count + 1, slots = slots + 1, version = version + 1
     where id = $1`,
    [taskId],
  );
}

export async function freeSlot(sql: Sql, taskId: string): Promise<void> {
  await sql.run('update tasks set accepted_count = accepted_count - 1 where id = $1', [taskId]);
}

export async function endUnfinishedAssignments(sql: Sql, taskId: string, now: Date): Promise<void> {
  await sql.run(
    `with ended as (
       update assignments set status = 'expired', updated_at = $2
       where task_id = $1 and status = 'accepted' returning id
     )
     update tasks set accepted_count = accepted_count - (select count(*) from ended) where id = $1`,
    [taskId, now],
  );
}

/** A departing user's assignments go with them. */
export async function freeSlotsOf(sql: Sql, userId: string): Promise<void> {
  await sql.run(
    `update tasks set accepted_count = accepted_count - 1 where id in (
       select task_id from assignments where user_id = $1 and status in ('accepted', 'submitted', 'approved')
     )`,
    [userId],
  );
}
