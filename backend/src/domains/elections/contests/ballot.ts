import type { Figures } from '@townbell/contract/figures';
import type { Transaction } from '../../../core/database.ts';
import { invalid } from '../../../core/errors.ts';
import { mustBePollingUnit } from '../../places/service.ts';
import { holdContestAtUnit } from './queries.ts';

/**
 * Checks that a sheet is one that its contest could have produced, and keeps the contest from
 * changing until `tx` ends. `unitField` is what the request calls the unit.
 */
export async function mustBelongToContest(
  tx: Transaction,
  { contestId, puId, votes }: { contestId: string; puId: string; votes: Figures['votes'] },
  unitField: string,
): Promise<void> {
  const contest = await holdContestAtUnit(tx, contestId, puId);
  if (!contest) throw invalid({ contestId: 'That contest no longer exists. Choose another.' });

  const { contestName, knownParties, level, unitVotesInIt } = contest;
  mustBePollingUnit(level, unitField);
  if (!unitVotesInIt)
    throw invalid({ [unitField]: `That polling unit does not vote in ${contestName}.` });
  const stranger = Object.keys(votes).find((party) => !knownParties.includes(party));
  if (stranger) throw invalid({ votes: `${stranger} is not on the ballot in ${contestName}.` });
}
