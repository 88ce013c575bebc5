import { covers, type Contest } from '@townbell/contract/contests';
import { declaredCodeOf } from '@townbell/contract/declared';
import { totalVotes } from '@townbell/contract/figures';
import { mayShowLead, type Tally, type UnitTally } from '@townbell/contract/tally';
import { isWithin, NATION, type UnitRef } from '@townbell/contract/units';
import type { Actor } from '../../../core/access.ts';
import type { Sql } from '../../../core/database.ts';
import { withOwnership } from '../../reports/service.ts';
import { chosenUnit, findUnits, listChildren, type UnitRow } from '../../units/service.ts';
import { readContest } from '../contests/service.ts';
import { findCurrent } from '../declared/queries.ts';
import { compareWithDeclared } from '../declared/service.ts';
import type { Subtotal } from '../units/status.ts';
import * as queries from './queries.ts';

function addUp(
  contest: Contest,
  unit: UnitRef,
  subtotals: Subtotal[],
  unitsInContest: number,
): Omit<UnitTally, 'declared'> {
  const sum = (figure: Exclude<keyof Subtotal, 'votes'>): number =>
    subtotals.reduce((total, subtotal) => total + subtotal[figure], 0);

  // A party that has left the ballot is listed too, if a verified sheet gives it votes.
  const votes: Record<string, number> = {};
  for (const party of contest.parties) votes[party] = 0;
  for (const subtotal of subtotals) {
    for (const party in subtotal.votes) {
      const count = subtotal.votes[party];
      if (count) votes[party] = (votes[party] ?? 0) + count;
    }
  }

  const [verified, pending, irregular] = [sum('verified'), sum('pending'), sum('irregular')];
  const notHeld = sum('notHeld');
  // A unit that has reported still counts if a new register moves it out of the contest's area.
  const total = Math.max(unitsInContest, verified + pending + irregular + notHeld);
  return {
    unit,
    units: { total, verified, pending, irregular, notHeld },
    registered: sum('registered'),
    accredited: sum('accredited'),
    rejected: sum('rejected'),
    votes,
  };
}

/** How many of a place's polling units lie in these areas. */
function unitsInAreas(child: UnitRow, areas: UnitRow[]): number {
  if (covers({ units: areas }, child)) return child.puCount;
  return areas
    .filter((area) => isWithin(area, child))
    .reduce((total, area) => total + area.puCount, 0);
}

function countQuarterStates({ parties }: Contest, states: UnitTally[]): Record<string, number> {
  const counted = states.filter(({ units, votes }) => mayShowLead(units) && totalVotes(votes) > 0);
  const hasQuarter = (party: string, { votes }: UnitTally): boolean =>
    4 * (votes[party] ?? 0) >= totalVotes(votes);
  return Object.fromEntries(
    parties.map((party) => [party, counted.filter((state) => hasQuarter(party, state)).length]),
  );
}

function listSubtotals(
  sql: Sql,
  contestId: string,
  unit: UnitRef,
): Promise<queries.ChildSubtotal[]> {
  if (unit.level === 'national') return queries.listStateSubtotals(sql, contestId);
  if (unit.level === 'state' || unit.level === 'lga')
    return queries.listAreaSubtotals(sql, contestId, unit.id);
  return queries.listUnitSubtotals(sql, contestId, unit.id);
}

export async function readTally(
  sql: Sql,
  actor: Actor,
  contestId: string,
  unitId = NATION.id,
): Promise<Tally> {
  const [contest, unit] = await Promise.all([readContest(sql, contestId), chosenUnit(sql, unitId)]);
  const [areas, childUnits, subtotals, submissions] = await Promise.all([
    covers(contest, unit) ? [unit] : findUnits(sql, contest.unitIds),
    listChildren(sql, unit.id),
    listSubtotals(sql, contest.id, unit),
    unit.level === 'pu' ? queries.listSubmissions(sql, contest.id, unit.id) : [],
  ]);
  const codes = [unit, ...childUnits].map((place) => declaredCodeOf(contest, place));
  const declaredByCode = await findCurrent(sql, contest.id, codes);

  function tallyOf(place: UnitRow, parts: Subtotal[]): UnitTally {
    const ours = addUp(contest, place, parts, unitsInAreas(place, areas));
    const declared = declaredByCode.get(declaredCodeOf(contest, place));
    return { ...ours, declared: declared ? compareWithDeclared(ours.votes, declared.votes) : null };
  }

  const children = childUnits
    .map((child) => {
      const own = subtotals.filter(({ childId }) => childId === child.id);
      return tallyOf(child, own);
    })
    .filter(({ units }) => units.total > 0);
  const isWholeNation = unit.level === 'national' && covers(contest, NATION);
  return {
    ...tallyOf(unit, subtotals),
    contestName: contest.name,
    children,
    quarterStates: isWholeNation ? countQuarterStates(contest, children) : null,
    submissions: submissions.map((submission) => withOwnership(submission, actor)),
  };
}
