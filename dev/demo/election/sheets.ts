import { describeFaults, totalVotes, type Figures } from '@townbell/contract/figures';
import { nth } from '../cast.ts';
import type { Dice } from '../history/dice.ts';
import { PARTIES, type PracticeContest } from './contests.ts';
import type { Observer } from './observers.ts';
import { ANSWERED_DAYS_AGO } from './postings.ts';
import {
  planStatus,
  type PlannedIncident,
  type PlannedReport,
  type PlannedResult,
} from './report.ts';

/** Each party's support across the nation, in the order of `PARTIES`. */
const NATIONAL_SUPPORT = [36, 32, 22, 8];

const varied = (support: number[], by: number, dice: Dice): number[] =>
  support.map((share) => share * dice.between(1 - by, 1 + by));

function planFigures(registered: number, turnout: number, support: number[], dice: Dice): Figures {
  const whole = support.reduce((sum, share) => sum + share);
  const votes = Object.fromEntries(
    PARTIES.map((party, index) => [
      party,
      Math.floor((registered * turnout * nth(support, index)) / whole),
    ]),
  );
  const rejected = dice.whole(0, 9);
  return { registered, accredited: totalVotes(votes) + rejected, rejected, votes };
}

/** The same sheet with more ballots than voters, which makes it an incident. */
function asIrregular(result: PlannedResult): PlannedIncident {
  const figures = { ...result.sheet.figures, accredited: result.sheet.figures.accredited - 40 };
  const description = `This result sheet does not add up. ${describeFaults(figures)}`;
  return {
    ...result,
    kind: 'incident',
    words: { type: 'other', severity: 'medium', description },
    sheet: { ...result.sheet, figures },
  };
}

/** A sheet for each contest, from each of one state's observers who has seen the count. */
export function planSheets(
  observers: Observer[],
  contests: PracticeContest[],
  dice: Dice,
): PlannedReport[] {
  const support = varied(NATIONAL_SUPPORT, 0.6, dice);
  return observers
    .filter(({ answers }) => answers.counted)
    .flatMap(({ member, unit }) => {
      const daysAgo = dice.between(0, ANSWERED_DAYS_AGO.counted);
      const status = planStatus(daysAgo, dice);
      const registered = dice.whole(320, 980);
      const isFlagged = status !== 'verified' && dice.chance(0.25);
      const turnout = isFlagged ? dice.between(0.92, 0.96) : dice.between(0.25, 0.6);

      return contests
        .filter(({ area }) => unit.code.startsWith(area))
        .map(({ id: contestId }) => {
          const figures = planFigures(registered, turnout, varied(support, 0.4, dice), dice);
          const sheet = { contestId, figures };
          const result: PlannedResult = { kind: 'result', member, unit, sheet, daysAgo, status };
          return dice.chance(0.03) ? asIrregular(result) : result;
        });
    });
}

/** Another observer's sheet for the same unit, on which the parties' votes are in reverse order. */
export function disputeOf(result: PlannedResult, { member }: Observer): PlannedResult {
  const counts = Object.values(result.sheet.figures.votes).reverse();
  const votes = Object.fromEntries(PARTIES.map((party, index) => [party, nth(counts, index)]));
  const sheet = { ...result.sheet, figures: { ...result.sheet.figures, votes } };
  return { ...result, member, sheet, daysAgo: result.daysAgo / 2 };
}
