import { isInScope } from '@townbell/contract/accounts';
import {
  DEADLINE_HAS_PASSED,
  type NewTask,
  type Task,
  type TaskEdit,
} from '@townbell/contract/tasks';
import { livesIn, mustBeInScope, type Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, found, invalid, notFound } from '../../core/errors.ts';
import { idempotent, idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { audit } from '../audit/service.ts';
import { notifyTaskHolders } from '../notices/service.ts';
import { chosenUnit } from '../units/service.ts';
import { listHoldersLivingElsewhere } from './assignment-queries.ts';
import * as queries from './queries.ts';
import { endUnfinishedAssignments } from './slots.ts';

export { listSuggestedTasks } from './queries.ts';

/** A task is seen by those who live in its area, coordinate it, or once took it. */
export async function readTask(
  services: Services,
  sql: Sql,
  actor: Actor,
  id: string,
): Promise<queries.TaskRow> {
  const task = found(await queries.findTask(sql, actor.id, services.now(), id), 'task');
  const maySee =
    livesIn(actor, task.unitId) || isInScope(actor, task.unit) || task.myStatus !== null;
  if (!maySee) throw notFound('task');
  return task;
}

export async function lockAndReadTask(
  services: Services,
  tx: Transaction,
  actor: Actor,
  id: string,
): Promise<queries.TaskRow> {
  await queries.lockTask(tx, id);
  return readTask(services, tx, actor, id);
}

function mustBeDueInFuture(deadline: string, now: Date): void {
  if (new Date(deadline) <= now) throw invalid({ deadline: DEADLINE_HAS_PASSED });
}

export function createTask(services: Services, actor: Actor, task: NewTask): Promise<Task> {
  const create = async (tx: Transaction): Promise<Task> => {
    mustBeInScope(actor, await chosenUnit(tx, task.unitId));
    mustBeDueInFuture(task.deadline, services.now());
    const { id } = await queries.insertTask(tx, actor.id, task);
    await audit(services, tx, actor, {
      action: 'task.create',
      subjectId: id,
      detail: { points: task.points },
    });
    return readTask(services, tx, actor, id);
  };
  return idempotent(
    () => services.db.transaction(create),
    () => queries.findTaskByClientId(services.db, actor.id, services.now(), task.clientId),
  );
}

/** Has the phones that show a task refetch it. */
async function refreshTask({ live }: Services, tx: Transaction, task: Task): Promise<void> {
  live.refreshResidents(tx, task.unit, ['tasks', 'home']);
  live.refreshCoordinators(tx, task.unit, ['tasks']);
  for (const { userId } of await listHoldersLivingElsewhere(tx, task))
    live.refresh(tx, userId, ['tasks']);
}

/** Slots and points do not matter to a holder, whose points were fixed when they accepted. */
const changesTheWork = (task: Task, edit: TaskEdit): boolean =>
  (['title', 'description', 'deadline'] as const).some((field) => edit[field] !== task[field]);

export async function editTask(
  services: Services,
  actor: Actor,
  id: string,
  edit: TaskEdit,
): Promise<Task> {
  const key = { userId: actor.id, clientId: edit.clientId, action: `task.edit:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    const task = await lockAndReadTask(services, tx, actor, id);
    mustBeInScope(actor, task.unit);
    if (task.closedAt)
      throw conflict('taskClosed', 'This task was closed, so it cannot be changed.');
    mustBeCurrent(task, edit);
    mustBeDueInFuture(edit.deadline, services.now());
    if (edit.slots < task.acceptedCount) {
      throw invalid({ slots: `Volunteers already hold ${task.acceptedCount} slots.` });
    }
    await refreshTask(services, tx, task);
    if (task.status === 'closed') await endUnfinishedAssignments(tx, id, services.now());
    await queries.updateTask(tx, id, edit);
    if (changesTheWork(task, edit))
      await notifyTaskHolders(services, tx, actor, { kind: 'task.edited', subjectId: id });
    await audit(services, tx, actor, {
      action: 'task.edit',
      subjectId: id,
      detail: { points: edit.points },
    });
  });
  return readTask(services, services.db, actor, id);
}

/** Ends a task early. Completions that are already in can still be reviewed. */
export function closeTask(services: Services, actor: Actor, id: string): Promise<Task> {
  return services.db.transaction(async (tx) => {
    const task = await lockAndReadTask(services, tx, actor, id);
    mustBeInScope(actor, task.unit);
    if (task.closedAt) return task;
    await refreshTask(services, tx, task);
    await notifyTaskHolders(services, tx, actor, { kind: 'task.closed', subjectId: id });
    await queries.markClosed(tx, id, services.now());
    await endUnfinishedAssignments(tx, id, services.now());
    await audit(services, tx, actor, { action: 'task.close', subjectId: id });
    return readTask(services, tx, actor, id);
  });
}
