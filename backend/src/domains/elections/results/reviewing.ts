import { isDeepStrictEqual } from 'node:util';
import { Figures } from '@townbell/contract/figures';
import type { ReportReview } from '@townbell/contract/reports';
import type { Result, ResultCorrection } from '@townbell/contract/results';
import type { Actor } from '../../../core/access.ts';
import { conflict, forbidden, found, invalid } from '../../../core/errors.ts';
import { idempotentTransaction } from '../../../core/idempotency.ts';
import type { Services } from '../../../core/services.ts';
import { isRepeat, mustBeReviewable, mustNotBeOwn, recordDecision } from '../../reports/service.ts';
import { mustBelongToContest } from '../contests/ballot.ts';
import { changeUnit, changeUnitOf } from '../units/service.ts';
import {
  findResult,
  findResultRef,
  insertCorrection,
  listUnitResults,
  updateResultStatus,
  type ResultRow,
} from './queries.ts';
import { readResult } from './reading.ts';
import { releaseUnits } from './review-line-queries.ts';

/** Its observer reads this, and is not to learn from it that anyone else has reported. */
const NOT_CONFIRMED = 'An officer could not confirm these figures.';
const CORRECTED = 'An officer corrected the figures from your photo.';

function mustHaveSheet(result: ResultRow): void {
  if (!result.sheetPhotoUrl)
    throw conflict('noSheet', 'The photo of the sheet has not arrived yet.');
}

/** An officer replaces a verified result only by naming it, which shows that they have seen it. */
function mustNameVerified(others: ResultRow[], { reason, replacesId }: ReportReview): void {
  const verified = others.find(({ status }) => status === 'verified');
  if (verified && (!reason || replacesId !== verified.id)) {
    throw conflict(
      'alreadyVerified',
      'This unit has another verified result. Compare them, and give a reason to replace it.',
    );
  }
}

/** Why `other` is rejected when `result` is verified. Undefined if it is left as it is. */
function reasonToReject(
  other: ResultRow,
  result: ResultRow,
  review: ReportReview,
): string | undefined {
  if (other.status === 'rejected') return undefined;
  if (other.id === result.correctsId) return CORRECTED;
  if (other.status === 'verified') return `Replaced by another submission: ${review.reason ?? ''}`;
  return review.rejectIds?.includes(other.id) ? NOT_CONFIRMED : undefined;
}

export async function reviewResult(
  services: Services,
  actor: Actor,
  id: string,
  review: ReportReview,
): Promise<Result> {
  await services.db.transaction(async (tx) => {
    async function decide(
      result: ResultRow,
      decision: ReportReview,
      supersededBy?: string,
    ): Promise<void> {
      await updateResultStatus(tx, result.id, decision, supersededBy);
      await recordDecision(services, tx, actor, 'result', result, decision);
    }

    await changeUnitOf(tx, id, async (unit) => {
      const all = await listUnitResults(tx, unit);
      const result = found(
        all.find((other) => other.id === id),
        'result',
      );
      if (await isRepeat(tx, actor, result, review)) return;
      if (result.corrected && result.status !== review.from)
        throw conflict('corrected', 'This result has since been corrected. Look at it again.');
      mustBeReviewable(actor, result, review);

      if (review.status === 'verified') {
        const others = all.filter((other) => other !== result);
        if (result.correctedBy === actor.id)
          throw forbidden('Another officer must verify your correction.');
        mustHaveSheet(result);
        mustNameVerified(others, review);
        for (const other of others) {
          const reason = reasonToReject(other, result, review);
          const supersededBy = other.id === result.correctsId ? id : undefined;
          if (reason) await decide(other, { status: 'rejected', reason }, supersededBy);
        }
      }
      await decide(result, review);
    });
  });
  return readResult(services, actor, id);
}

/**
 * Adds the figures that an officer reads on a result's photo, as a result of their own. The
 * original stands until a second officer verifies the correction.
 */
export async function correctResult(
  services: Services,
  actor: Actor,
  id: string,
  { clientId, ...figures }: ResultCorrection,
): Promise<Result> {
  const key = { userId: actor.id, clientId, action: `result.correct:${id}` };
  const correctionId = await idempotentTransaction(services, key, async (tx) => {
    const unit = found(await findResultRef(tx, id), 'result');
    await mustBelongToContest(tx, { ...unit, votes: figures.votes }, 'puId');

    return changeUnit(tx, unit, async () => {
      const original = found(await findResult(tx, id), 'result');
      mustNotBeOwn(actor, original);
      mustHaveSheet(original);
      if (original.status === 'rejected')
        throw conflict('alreadyDecided', 'This result has since been rejected or corrected.');
      if (isDeepStrictEqual(figures, Figures.parse(original)))
        throw invalid({ votes: 'These are the figures that it already has.' });

      const correction = await insertCorrection(tx, id, actor.id, figures, services.now());
      await releaseUnits(tx, actor.id, [id]);
      services.live.publish(tx, ['officers'], { type: 'result.created', id: correction.id });
      return correction.id;
    });
  });
  return readResult(services, actor, correctionId);
}
