import { scopeOf } from '@townbell/contract/accounts';
import type { Page, Review } from '@townbell/contract/common';
import { shortName } from '@townbell/contract/names';
import type { Assignment, WaitingCompletion } from '@townbell/contract/tasks';
import { mustBeInScope, type Actor } from '../../core/access.ts';
import { conflict, forbidden, found } from '../../core/errors.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { audit } from '../audit/service.ts';
import { notify } from '../notices/service.ts';
import { award, rewardReferrer } from '../points/service.ts';
import { findAssignment, listWaiting, saveReview } from './assignment-queries.ts';
import { lockAndReadTask } from './service.ts';
import { freeSlot } from './slots.ts';

export async function readReviewQueue(
  { db, vault, now }: Services,
  actor: Actor,
  cursor?: string,
): Promise<Page<WaitingCompletion>> {
  const { code } = found(scopeOf(actor) ?? undefined, 'area');
  const rows = await listWaiting(db, now(), actor.id, code, cursor);
  return toPage(
    rows.map((row) => ({ ...row, volunteerName: shortName(vault.open(row.sealedName)) })),
  );
}

export function reviewCompletion(
  services: Services,
  actor: Actor,
  id: string,
  review: Review,
): Promise<Assignment> {
  return services.db.transaction(async (tx) => {
    const { taskId, userId } = found(await findAssignment(tx, services.now(), id), 'completion');
    const task = await lockAndReadTask(services, tx, actor, taskId);
    mustBeInScope(actor, task.unit);
    if (userId === actor.id) throw forbidden('Another coordinator must review your own work.');

    // Read again under the lock: another coordinator may have just decided.
    const current = found(await findAssignment(tx, services.now(), id), 'completion');
    if (current.reviewerId === actor.id && current.status === review.status) return current;
    if (current.status === 'approved' || current.status === 'rejected') {
      throw conflict('alreadyDecided', `This completion has already been ${current.status}.`);
    }
    if (current.status !== 'submitted')
      throw conflict('notSubmitted', 'The volunteer has not sent this in.');

    if (review.status === 'approved') {
      await award(services, tx, {
        userId,
        amount: current.points,
        reason: 'task',
        refId: taskId,
        title: task.title,
      });
      await rewardReferrer(services, tx, userId);
    } else {
      await freeSlot(tx, taskId);
    }
    await audit(services, tx, actor, {
      action: 'assignment.review',
      subjectId: id,
      detail: { status: review.status },
    });
    await notify(services, tx, userId, { kind: `work.${review.status}`, subjectId: id });
    services.live.refresh(tx, userId, ['tasks']);
    services.live.refreshCoordinators(tx, task.unit, ['completions']);
    return saveReview(tx, services.now(), id, actor.id, review);
  });
}
