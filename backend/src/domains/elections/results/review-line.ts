import type { NextResult, NextResultRequest } from '@townbell/contract/results';
import { MINUTE } from '@townbell/contract/time';
import type { Actor } from '../../../core/access.ts';
import type { Services } from '../../../core/services.ts';
import { unitCodeOf } from '../../units/service.ts';
import { readResult } from './reading.ts';
import * as queries from './review-line-queries.ts';

const HOLD_LASTS = 5 * MINUTE;

/**
 * Hands an officer the next unit to review, and holds it for them. Asking again frees nothing,
 * since their decision on the last may still be on its way: a hold ends when the unit is cleared,
 * when the officer releases it, or when they have not asked for five minutes.
 */
export async function nextToReview(
  services: Services,
  actor: Actor,
  { unitId, office, skipIds, releaseIds }: NextResultRequest,
): Promise<NextResult> {
  const now = services.now();
  const until = new Date(now.getTime() + HOLD_LASTS);
  const line = {
    unitCode: await unitCodeOf(services.db, unitId),
    office,
    officerId: actor.id,
    skipIds: [...skipIds, ...releaseIds],
  };

  const unit = await services.db.transaction(async (tx) => {
    await tx.lock(`review line:${actor.id}`);
    if (releaseIds.length > 0) await queries.releaseUnits(tx, actor.id, releaseIds);
    if (skipIds.length > 0) await queries.renewHolds(tx, actor.id, skipIds, until);

    // A unit that they hold and do not name is one whose reply they never got.
    const next =
      (await queries.lockHeldUnit(tx, line)) ??
      (await queries.lockFreeUnit(tx, line, now, { evenSuspended: false })) ??
      (await queries.lockFreeUnit(tx, line, now, { evenSuspended: true }));
    if (next) await queries.holdUnit(tx, next, actor.id, until);
    return next;
  });

  const [result, waiting] = await Promise.all([
    unit ? readResult(services, actor, unit.resultId) : null,
    queries.countWaiting(services.db, line),
  ]);
  return { result, waiting };
}
