import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../../core/database.ts';
import { found } from '../../../core/errors.ts';
import * as queries from './queries.ts';
import { changeInTotals, duplicateOf, stateOf, type UnitState } from './status.ts';

/**
 * Puts right all that follows from a unit's results: duplicates, the review line and the tally.
 *
 * Adding up every sheet on each read is too slow, and one national total would make every officer
 * queue for one row. So the tally is kept for each ward and each LGA.
 */
async function settleUnit(
  tx: Transaction,
  unit: queries.ContestUnit,
  before: UnitState,
): Promise<void> {
  const facts = await queries.findUnitFacts(tx, unit);
  const { results } = facts;
  for (const result of results) {
    const duplicate = duplicateOf(result, results);
    if (duplicate !== result.duplicate) await queries.updateDuplicate(tx, result.id, duplicate);
  }

  const after = stateOf(facts);
  if (!isDeepStrictEqual(after, before)) await queries.updateUnitState(tx, unit, after);
  if (after.status !== before.status || after.verifiedId !== before.verifiedId)
    await queries.addToTotals(tx, unit, changeInTotals(before, after, results));
}

/**
 * Locks a unit, and settles it after a change to its results or irregular sheets. Only
 * `insertUnitsFirstResult` goes without it.
 */
export async function changeUnit<Outcome>(
  tx: Transaction,
  unit: queries.ContestUnit,
  change: () => Promise<Outcome>,
): Promise<Outcome> {
  const before = await queries.lockUnit(tx, unit);
  const outcome = await change();
  await settleUnit(tx, unit, before);
  return outcome;
}

/** The same for the unit that a result is from. */
export async function changeUnitOf<Outcome>(
  tx: Transaction,
  resultId: string,
  change: (unit: queries.ContestUnit) => Promise<Outcome>,
): Promise<Outcome> {
  const { contestId, puId, ...before } = found(await queries.lockUnitOf(tx, resultId), 'result');
  const outcome = await change({ contestId, puId });
  await settleUnit(tx, { contestId, puId }, before);
  return outcome;
}

/** Counts a polling unit as not held in each of that day's contests, or undoes that. */
export async function setNotHeld(
  tx: Transaction,
  puId: string,
  pollDate: string,
  isNotHeld: boolean,
): Promise<void> {
  for (const unit of await queries.listContestsAt(tx, puId, pollDate))
    await changeUnit(tx, unit, () => queries.updateNotHeld(tx, unit, isNotHeld));
}
