import { CODE_LENGTH, NATION } from '@townbell/contract/units';
import type { Dice } from '../history/dice.ts';
import type { Movement } from '../history/movement.ts';
import { oldestFirst } from '../history/rows.ts';
import type { PracticeContest } from './contests.ts';
import { fileReports, photographSheets } from './filing.ts';
import { planIncidents } from './incidents.ts';
import { planObservers, type Observer } from './observers.ts';
import { postObservers } from './postings.ts';
import type { PlannedReport } from './report.ts';
import { disputeOf, planSheets } from './sheets.ts';

/** The first result in the officers' line is disputed, and every tenth after it. */
function planDisputes(reports: PlannedReport[], observers: Observer[]): PlannedReport[] {
  return oldestFirst(reports)
    .filter((report) => report.kind === 'result')
    .filter(({ status }) => status === 'pending')
    .filter((_, index) => index % 10 === 0)
    .flatMap((result) => {
      const state = result.unit.code.slice(0, CODE_LENGTH.state);
      const other = observers.find(
        ({ unit }) => unit !== result.unit && unit.code.startsWith(state),
      );
      return other ? disputeOf(result, other) : [];
    });
}

/** Today's practice election, everywhere but in the demo ward. */
export async function seedElection(
  movement: Movement,
  contests: PracticeContest[],
  dice: Dice,
): Promise<void> {
  const states = movement.placeAt(NATION.code).children;
  const teams = states.map((state) => planObservers(movement, state, dice));
  const reports = teams.flatMap((observers) => [
    ...planIncidents(observers, dice),
    ...planSheets(observers, contests, dice),
  ]);
  const disputes = planDisputes(reports, teams.flat());

  async function postTeams(): Promise<void> {
    for (const observers of teams) await postObservers(movement, observers);
  }
  const [photographed] = await Promise.all([
    photographSheets(movement, [...reports, ...disputes]),
    postTeams(),
  ]);
  await fileReports(movement, photographed);
}
