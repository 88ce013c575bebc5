import { inBallotOrder, sameFigures } from '@townbell/contract/figures';
import type { Result, UnitSubmission } from '@townbell/contract/results';
import type { Actor } from '../../../core/access.ts';
import { found, notFound } from '../../../core/errors.ts';
import type { Services } from '../../../core/services.ts';
import { isOwn, officerView, withOwnership } from '../../reports/service.ts';
import { needsReview, rivalOf } from '../units/status.ts';
import { flagsOf } from './flags.ts';
import { findResult, listResultsBeside, type ResultContext, type ResultRow } from './queries.ts';

/** Anyone can send a result for any unit, so only officers may learn that it has others. */
export const asSeenBy = (actor: Pick<Actor, 'id' | 'role'>, result: ResultRow): Result => ({
  ...withOwnership(result, actor),
  votes: inBallotOrder(result.votes, result.parties),
  duplicate: actor.role === 'officer' ? result.duplicate : undefined,
});

/** Once accounts are deleted, each of their results stands for an observer. */
const observerOf = ({ reporterId, id, correctsId }: ResultRow): string =>
  reporterId ?? `of ${correctsId ?? id}`;

function asSubmission(
  officer: Actor,
  result: ResultRow & ResultContext,
  all: ResultRow[],
): UnitSubmission {
  const agreeing = all.filter((other) => other.status !== 'rejected' && sameFigures(other, result));
  return {
    ...result,
    votes: inBallotOrder(result.votes, result.parties),
    needsReview: needsReview(result, all),
    mayReview: !isOwn(officer, result) && result.correctedBy !== officer.id,
    observers: new Set(agreeing.map(observerOf)).size,
    flags: flagsOf(result),
  };
}

async function readAsOfficer(services: Services, officer: Actor, id: string): Promise<Result> {
  const all = await listResultsBeside(services.db, id);
  const result = found(
    all.find((other) => other.id === id),
    'result',
  );
  return {
    ...asSeenBy(officer, result),
    ...(await officerView(services, services.db, officer, result)),
    irregularIds: result.irregularIds,
    rival: rivalOf(result, all) ?? null,
    submissions: all
      .filter((other) => other === result || other.status !== 'rejected')
      .map((other) => asSubmission(officer, other, all)),
  };
}

export async function readResult(services: Services, actor: Actor, id: string): Promise<Result> {
  if (actor.role === 'officer') return readAsOfficer(services, actor, id);
  const result = found(await findResult(services.db, id), 'result');
  if (!isOwn(actor, result)) throw notFound('result');
  return asSeenBy(actor, result);
}
