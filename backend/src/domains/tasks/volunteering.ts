import {
  MAX_ACCEPTED_TASKS,
  type Assignment,
  type Completion,
  type Task,
} from '@townbell/contract/tasks';
import { livesIn, type Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict, forbidden, found } from '../../core/errors.ts';
import { once } from '../../core/once.ts';
import type { Parts } from '../../core/parts.ts';
import { wasInTime, type Timing } from '../../core/queued.ts';
import { lockUser } from '../accounts/queries.ts';
import * as assignments from './assignment-queries.ts';
import { expireAssignments, findTask, freeSlot, reclaimSlot, takeSlot } from './queries.ts';
import { lockAndReadTask } from './service.ts';

export function acceptTask(
  parts: Parts,
  actor: Actor,
  taskId: string,
  timing: Timing,
): Promise<Assignment> {
  return parts.db.transaction(async (tx) => {
    const task = await lockAndReadTask(parts, tx, actor, taskId);
    const latest = await assignments.findAssignment(tx, parts.now(), task.myAssignmentId);
    if (latest && latest.status !== 'rejected' && latest.status !== 'expired') return latest;

    if (!livesIn(actor, task.unitId))
      throw forbidden('This task is for volunteers who live in its area.');
    if (task.closedAt || !wasInTime(timing, new Date(task.deadline)))
      throw conflict('taskClosed', 'This task has closed.');
    if (task.acceptedCount >= task.slots) throw conflict('taskFull', 'This task is full.');
    // It was accepted in time with no signal, and its completion may be right behind it.
    if (task.status === 'closed') await expireAssignments(tx, taskId, parts.now());

    await lockUser(tx, actor.id);
    if ((await assignments.countAccepted(tx, parts.now(), actor.id)) >= MAX_ACCEPTED_TASKS) {
      throw conflict(
        'tooManyTasks',
        `You can hold ${MAX_ACCEPTED_TASKS} tasks at a time. Finish or withdraw from one first.`,
      );
    }
    await takeSlot(tx, taskId);
    return assignments.insertAssignment(tx, parts.now(), taskId, actor.id);
  });
}

export function withdrawFromTask(parts: Parts, actor: Actor, taskId: string): Promise<Task> {
  return parts.db.transaction(async (tx) => {
    const task = await lockAndReadTask(parts, tx, actor, taskId);
    if (task.myStatus === 'submitted' || task.myStatus === 'approved') {
      throw conflict('alreadySubmitted', 'You have already sent in this task.');
    }
    if (task.myStatus !== 'accepted') return task;
    await assignments.deleteAssignment(tx, task.myAssignmentId);
    await freeSlot(tx, taskId);
    // Not `readTask`: a member who has moved away sees the task no more once they withdraw.
    return found(await findTask(tx, actor.id, parts.now(), taskId), 'task');
  });
}

export function submitCompletion(
  parts: Parts,
  actor: Actor,
  taskId: string,
  completion: Completion,
  timing: Timing,
): Promise<Assignment> {
  const submit = async (tx: Transaction): Promise<Assignment> => {
    const task = await lockAndReadTask(parts, tx, actor, taskId);
    if (task.closedAt)
      throw conflict(
        'taskClosed',
        'The coordinator closed this task before your completion arrived.',
      );
    const assignment = await assignments.findAssignment(tx, parts.now(), task.myAssignmentId);
    if (!assignment || assignment.status === 'rejected')
      throw conflict('notAccepted', 'Accept this task first.');
    if (assignment.status === 'submitted' || assignment.status === 'approved') {
      throw conflict('alreadySubmitted', 'You have already sent in this task.');
    }
    if (!wasInTime(timing, new Date(assignment.dueAt)))
      throw conflict('taskExpired', 'The deadline for this task has passed.');

    if (assignment.status === 'expired') {
      await expireAssignments(tx, taskId, parts.now());
      await reclaimSlot(tx, taskId);
    }
    return assignments.saveCompletion(tx, timing.receivedAt, assignment.id, completion);
  };
  return once(
    () => parts.db.transaction(submit),
    () => assignments.findCompletion(parts.db, parts.now(), actor.id, completion.clientId),
  );
}
