import { PartyCode, type Figures } from '@townbell/contract/figures';
import type { Transaction } from '../../../core/database.ts';
import { invalid } from '../../../core/errors.ts';
import { mustBePollingUnit } from '../../units/service.ts';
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

  const { contestName, parties, level, unitVotesInIt } = contest;
  mustBePollingUnit(level, unitField);
  if (!unitVotesInIt)
    throw invalid({ [unitField]: `That polling unit does not vote in ${contestName}.` });

  // The ballot may have changed since the sheet was typed, so a party that is not on it is kept.
  const strangers = Object.keys(votes).filter((party) => !parties.includes(party));
  const malformed = strangers.find((party) => PartyCode.safeParse(party).data !== party);
  if (malformed) throw invalid({ votes: `${malformed} is not a party code.` });
  if (strangers.length > 0 && strangers.length === Object.keys(votes).length)
    throw invalid({ votes: `None of those parties is on the ballot in ${contestName}.` });
}
