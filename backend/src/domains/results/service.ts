import type { Figures } from '@townbell/contract/figures';
import type { ReportReview } from '@townbell/contract/reports';
import type { NewResult, Result } from '@townbell/contract/results';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, found, invalid, notFound } from '../../core/errors.ts';
import { once } from '../../core/once.ts';
import type { Parts } from '../../core/parts.ts';
import type { Timing } from '../../core/queued.ts';
import { findFit } from '../contests/queries.ts';
import { mustBePollingUnit } from '../places/service.ts';
import {
  decide,
  isRepeat,
  mustAwaitVerdict,
  officerView,
  withOwnClientId,
} from '../reports/service.ts';
import { countingNewResult, keepingTotals } from '../tally/totals.ts';
import {
  findResult,
  findResultByClientId,
  findRival,
  insertResult,
  type ResultRow,
} from './queries.ts';

/** Every party of the contest in its order, including those with no votes. */
const votesInFull = (parties: string[], votes: Figures['votes']): Figures['votes'] =>
  Object.fromEntries(parties.map((party) => [party, votes[party] ?? 0]));

export const inFull = (result: ResultRow): ResultRow => ({
  ...result,
  votes: votesInFull(result.parties, result.votes),
});

async function requireFit(sql: Sql, { contestId, puId, votes }: NewResult): Promise<void> {
  const fit = await findFit(sql, contestId, puId);
  if (!fit) throw invalid({ contestId: 'Choose a contest.' });
  const { contestName, parties, level, isCovered } = fit;
  mustBePollingUnit(level, 'puId');
  if (!isCovered) throw invalid({ puId: `That polling unit does not vote in ${contestName}.` });
  const stranger = Object.keys(votes).find((party) => !parties.includes(party));
  if (stranger) throw invalid({ votes: `${stranger} is not on the ballot in ${contestName}.` });
}

export async function submitResult(
  { db, live }: Parts,
  actor: Actor,
  result: NewResult,
  timing: Timing,
): Promise<Result> {
  const create = async (tx: Transaction): Promise<ResultRow> => {
    await requireFit(tx, result);
    const added = await countingNewResult(tx, result, () =>
      insertResult(tx, actor.id, result, timing),
    );
    live.publish(tx, ['officers'], { type: 'result.created', id: added.id });
    return added;
  };
  const saved = await once(
    () => db.transaction(create),
    () => findResultByClientId(db, actor.id, result.clientId),
  );
  return withOwnClientId(inFull(saved), actor);
}

export async function readResult(parts: Parts, actor: Actor, id: string): Promise<Result> {
  const result = withOwnClientId(inFull(found(await findResult(parts.db, id), 'result')), actor);
  if (actor.role !== 'officer') {
    if (result.reporterId !== actor.id) throw notFound('result');
    return result;
  }
  const rival = await findRival(parts.db, id);
  return {
    ...result,
    ...(await officerView(parts, parts.db, actor, result)),
    rival: rival ? inFull(rival) : null,
  };
}

/** Verifying a second result for a unit replaces the first, and for that an officer must say why. */
async function standDownVerified(
  parts: Parts,
  tx: Transaction,
  actor: Actor,
  id: string,
  { reason, replacesId }: ReportReview,
): Promise<void> {
  const rival = await findRival(tx, id);
  if (rival?.status !== 'verified') return;
  if (!reason || (replacesId && replacesId !== rival.id))
    throw conflict(
      'alreadyVerified',
      'This unit has another verified result. Compare them, and give a reason to replace it.',
    );
  await decide(parts, tx, actor, 'results', rival, {
    status: 'rejected',
    reason: `Replaced by another submission: ${reason}`,
  });
}

export async function reviewResult(
  parts: Parts,
  actor: Actor,
  id: string,
  review: ReportReview,
): Promise<Result> {
  await parts.db.transaction(async (tx) =>
    keepingTotals(tx, found(await findResult(tx, id), 'result'), async () => {
      // Read again under the unit's lock: another officer may have just decided.
      const result = found(await findResult(tx, id), 'result');
      if (await isRepeat(tx, actor, result, review)) return;
      mustAwaitVerdict(actor, result, review);
      if (review.status === 'verified') {
        if (!result.sheetPhotoUrl)
          throw conflict('noSheet', 'The photo of the sheet has not arrived yet.');
        await standDownVerified(parts, tx, actor, id, review);
      }
      await decide(parts, tx, actor, 'results', result, review);
    }),
  );
  return readResult(parts, actor, id);
}
