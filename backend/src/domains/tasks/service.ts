import type { NewTask, Task, TaskDetails } from '@townbell/contract/tasks';
import { livesIn, mayManage, mustManage, type Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, found, invalid, notFound } from '../../core/errors.ts';
import { once } from '../../core/once.ts';
import type { Parts } from '../../core/parts.ts';
import { audit } from '../audit/service.ts';
import { chosenUnit } from '../places/service.ts';
import * as queries from './queries.ts';

/** A task is seen by those who live in its area, coordinate it, or once took it. */
export async function readTask(
  parts: Parts,
  sql: Sql,
  actor: Actor,
  id: string,
): Promise<queries.TaskRow> {
  const task = found(await queries.findTask(sql, actor.id, parts.now(), id), 'task');
  const maySee =
    livesIn(actor, task.unitId) || mayManage(actor, task.unit) || task.myStatus !== null;
  if (!maySee) throw notFound('task');
  return task;
}

export async function lockAndReadTask(
  parts: Parts,
  tx: Transaction,
  actor: Actor,
  id: string,
): Promise<queries.TaskRow> {
  await queries.lockTask(tx, id);
  return readTask(parts, tx, actor, id);
}

function requireFutureDeadline(deadline: string, now: Date): void {
  if (new Date(deadline) <= now)
    throw invalid({ deadline: 'Choose a deadline that is still to come.' });
}

export function createTask(parts: Parts, actor: Actor, task: NewTask): Promise<Task> {
  const create = async (tx: Transaction): Promise<Task> => {
    mustManage(actor, await chosenUnit(tx, task.unitId));
    requireFutureDeadline(task.deadline, parts.now());
    const { id } = await queries.insertTask(tx, actor.id, task);
    await audit(parts, tx, actor, {
      action: 'task.create',
      subjectId: id,
      detail: { points: task.points },
    });
    return readTask(parts, tx, actor, id);
  };
  return once(
    () => parts.db.transaction(create),
    () => queries.findTaskByClientId(parts.db, actor.id, parts.now(), task.clientId),
  );
}

export function editTask(
  parts: Parts,
  actor: Actor,
  id: string,
  details: TaskDetails,
): Promise<Task> {
  return parts.db.transaction(async (tx) => {
    const task = await lockAndReadTask(parts, tx, actor, id);
    mustManage(actor, task.unit);
    if (task.closedAt)
      throw conflict('taskClosed', 'This task was closed, so it cannot be changed.');
    requireFutureDeadline(details.deadline, parts.now());
    if (details.slots < task.acceptedCount) {
      throw invalid({ slots: `Volunteers already hold ${task.acceptedCount} slots.` });
    }
    await queries.expireAssignments(tx, id, parts.now());
    await queries.updateTask(tx, id, details);
    await audit(parts, tx, actor, {
      action: 'task.edit',
      subjectId: id,
      detail: { points: details.points },
    });
    return readTask(parts, tx, actor, id);
  });
}

/** Ends a task early. Completions that are already in can still be reviewed. */
export function closeTask(parts: Parts, actor: Actor, id: string): Promise<Task> {
  return parts.db.transaction(async (tx) => {
    const task = await lockAndReadTask(parts, tx, actor, id);
    mustManage(actor, task.unit);
    if (task.closedAt) return task;
    await queries.markClosed(tx, id, parts.now());
    await queries.expireAssignments(tx, id, parts.now());
    await audit(parts, tx, actor, { action: 'task.close', subjectId: id });
    return readTask(parts, tx, actor, id);
  });
}
