import { sameFigures, type Figures } from '@townbell/contract/figures';
import type { Duplicate, VerificationStatus } from '@townbell/contract/reports';
import type { UnitStatus } from '@townbell/contract/tally';

/* The rules that turn a polling unit's results for one contest into where that unit stands. */

export interface UnitResult extends Figures {
  id: string;
  status: VerificationStatus;
  corrected: boolean;
  sheetPhotoUrl: string | null;
  duplicate: Duplicate;
}

export interface UnitState {
  status: UnitStatus;
  verifiedId: string | null;
  /** Its results that need a review, oldest first. While there are any, it is in the review line. */
  reviewIds: string[];
}

const verifiedAmong = <Result extends UnitResult>(results: Result[]): Result | undefined =>
  results.find(({ status }) => status === 'verified');

/** A result with the verified one's figures corroborates it, and needs no review of its own. */
export function needsReview(result: UnitResult, all: UnitResult[]): boolean {
  const verified = verifiedAmong(all);
  const corroborates = verified !== undefined && sameFigures(result, verified);
  return result.status === 'pending' && result.sheetPhotoUrl !== null && !corroborates;
}

/** What a result is compared with: the verified one, or else an earlier one. `all` is oldest first. */
export function rivalOf<Result extends UnitResult>(
  result: UnitResult,
  all: Result[],
): Result | undefined {
  const others = all.filter(({ id, corrected }) => id !== result.id && !corrected);
  const earlier = others.filter(({ id }) => Number(id) < Number(result.id));
  return verifiedAmong(others) ?? earlier.find(({ status }) => status === 'pending') ?? earlier[0];
}

export function duplicateOf(result: UnitResult, all: UnitResult[]): Duplicate {
  const rival = rivalOf(result, all);
  if (!rival) return null;
  return sameFigures(result, rival) ? 'agrees' : 'differs';
}

/** All that is known of a polling unit in one contest. */
export interface UnitFacts {
  /** Oldest first. */
  results: UnitResult[];
  hasIrregularSheet: boolean;
  /** An officer has confirmed that no election was held there. */
  isNotHeld: boolean;
}

function statusOf({ results, hasIrregularSheet, isNotHeld }: UnitFacts): UnitStatus {
  if (verifiedAmong(results)) return 'verified';
  if (isNotHeld) return 'notHeld';
  if (results.some(({ status }) => status === 'pending')) return 'pending';
  return hasIrregularSheet ? 'irregular' : 'silent';
}

export function stateOf(facts: UnitFacts): UnitState {
  const { results } = facts;
  return {
    status: statusOf(facts),
    verifiedId: verifiedAmong(results)?.id ?? null,
    reviewIds: results.filter((result) => needsReview(result, results)).map(({ id }) => id),
  };
}

/** What some polling units add to a tally: their number by status, and the verified figures. */
export interface Subtotal extends Figures {
  verified: number;
  pending: number;
  irregular: number;
  notHeld: number;
}

/** What must be added to the totals above a unit that goes from one state to another. */
export function changeInTotals(from: UnitState, to: UnitState, results: UnitResult[]): Subtotal {
  const before = results.find(({ id }) => id === from.verifiedId);
  const after = results.find(({ id }) => id === to.verifiedId);
  const units = (status: UnitStatus): number =>
    Number(to.status === status) - Number(from.status === status);
  const rise = (now = 0, then = 0): number => now - then;

  const parties = Object.keys({ ...before?.votes, ...after?.votes });
  return {
    verified: units('verified'),
    pending: units('pending'),
    irregular: units('irregular'),
    notHeld: units('notHeld'),
    registered: rise(after?.registered, before?.registered),
    accredited: rise(after?.accredited, before?.accredited),
    rejected: rise(after?.rejected, before?.rejected),
    votes: Object.fromEntries(
      parties
        .map((party) => [party, rise(after?.votes[party], before?.votes[party])] as const)
        .filter(([, votes]) => votes !== 0),
    ),
  };
}
