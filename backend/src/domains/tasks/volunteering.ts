import {
  MAX_ACCEPTED_TASKS,
  type Assignment,
  type Completion,
  type Task,
} from '@townbell/contract/tasks';
import { livesIn, type Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict, forbidden, found } from '../../core/errors.ts';
import { idempotent, idempotentTransaction } from '../../core/idempotency.ts';
import { wasInTime, type Timing } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { lockUser } from '../accounts/service.ts';
import * as assignments from './assignment-queries.ts';
import { findTask } from './queries.ts';
import { lockAndReadTask } from './service.ts';
import { freeSlot, takeExtraSlot, takeSlot } from './slots.ts';

export async function acceptTask(
  services: Services,
  actor: Actor,
  taskId: string,
  clientId: string | undefined,
  timing: Timing,
): Promise<Assignment> {
  const key = { userId: actor.id, clientId, action: `task.accept:${taskId}` };
  const accepted = await idempotentTransaction(services, key, async (tx) => {
    const task = await lockAndReadTask(services, tx, actor, taskId);
    const latest = await assignments.findAssignment(tx, services.now(), task.myAssignmentId);
    if (latest?.holdsSlot) return { ...latest, note: null, reason: null };

    if (!livesIn(actor, task.unitId))
      throw forbidden('This task is for volunteers who live in its area.');
    if (task.closedAt || !wasInTime(timing, new Date(task.deadline)))
      throw conflict('taskClosed', 'This task has closed.');
    if (!(await takeSlot(tx, taskId))) throw conflict('taskFull', 'This task is full.');

    await lockUser(tx, actor.id);
    if ((await assignments.countAccepted(tx, services.now(), actor.id)) >= MAX_ACCEPTED_TASKS) {
      throw conflict(
        'tooManyTasks',
        `You can hold ${MAX_ACCEPTED_TASKS} tasks at a time. Finish or withdraw from one first.`,
      );
    }
    return assignments.insertAssignment(tx, services.now(), taskId, actor.id);
  });
  // Withdrawing deletes the row, so a late copy is answered from the outcome, which holds no words.
  return (await assignments.findAssignment(services.db, services.now(), accepted.id)) ?? accepted;
}

export async function withdrawFromTask(
  services: Services,
  actor: Actor,
  taskId: string,
  clientId: string | undefined,
): Promise<Task> {
  const key = { userId: actor.id, clientId, action: `task.withdraw:${taskId}` };
  await idempotentTransaction(services, key, async (tx) => {
    const task = await lockAndReadTask(services, tx, actor, taskId);
    if (task.myStatus === 'submitted' || task.myStatus === 'approved') {
      throw conflict('alreadySubmitted', 'You have already sent in this task.');
    }
    const assignment = await assignments.findAssignment(tx, services.now(), task.myAssignmentId);
    if (!assignment?.holdsSlot) return;
    await assignments.deleteAssignment(tx, assignment.id);
    await freeSlot(tx, taskId);
  });
  // Not `readTask`: a user who has moved away sees the task no more once they withdraw.
  return found(await findTask(services.db, actor.id, services.now(), taskId), 'task');
}

/** For work that was done in time, but arrives after the task was reopened to others. */
async function regainSlot(tx: Transaction, assignment: assignments.AssignmentRow): Promise<void> {
  if (await takeSlot(tx, assignment.taskId)) return;
  // Only someone who was told in time that the slot was theirs is owed one.
  if (assignment.acceptedLate)
    throw conflict('taskFull', 'This task filled up before your completion arrived.');
  await takeExtraSlot(tx, assignment.taskId);
}

export function submitCompletion(
  services: Services,
  actor: Actor,
  taskId: string,
  completion: Completion,
  timing: Timing,
): Promise<Assignment> {
  const submit = async (tx: Transaction): Promise<Assignment> => {
    const task = await lockAndReadTask(services, tx, actor, taskId);
    if (task.closedAt)
      throw conflict(
        'taskClosed',
        'The coordinator closed this task before your completion arrived.',
      );
    const assignment = await assignments.findAssignment(tx, services.now(), task.myAssignmentId);
    if (!assignment || assignment.status === 'rejected')
      throw conflict(
        'notAccepted',
        'You have no slot on this task. Accept it first, if one is free.',
      );
    if (assignment.status === 'submitted' || assignment.status === 'approved') {
      throw conflict('alreadySubmitted', 'You have already sent in this task.');
    }
    if (!wasInTime(timing, new Date(assignment.dueAt)))
      throw conflict('taskExpired', 'The deadline for this task has passed.');

    if (!assignment.holdsSlot) await regainSlot(tx, assignment);
    services.live.refreshCoordinators(tx, task.unit, ['completions']);
    return assignments.saveCompletion(tx, timing, assignment.id, completion);
  };
  return idempotent(
    () => services.db.transaction(submit),
    () => assignments.findCompletion(services.db, services.now(), actor.id, completion.clientId),
  );
}
