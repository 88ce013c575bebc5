import type { NextResult, NextResultRequest } from '@townbell/contract/results';
import type { Actor } from '../../../core/access.ts';
import type { Services } from '../../../core/services.ts';
import { handOutNext, type LineQueries } from '../../reports/service.ts';
import { readResult } from './reading.ts';
import * as queries from './review-line-queries.ts';

const RESULT_LINE: LineQueries = {
  name: 'review line',
  countWaiting: queries.countWaiting,
  holdNext: queries.holdNextUnit,
  renew: queries.renewHolds,
  release: queries.releaseUnits,
};

/** Hands an officer the unit that has waited longest, with all its results. */
export async function nextToReview(
  services: Services,
  actor: Actor,
  request: NextResultRequest,
): Promise<NextResult> {
  const { next, waiting } = await handOutNext(services, actor, request, RESULT_LINE);
  return { result: next ? await readResult(services, actor, next.id) : null, waiting };
}
