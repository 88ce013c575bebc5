import { covers, type Contest } from '@townbell/contract/contests';
import { totalVotes } from '@townbell/contract/figures';
import { isWithin, NATION, type UnitRef } from '@townbell/contract/places';
import type { AreaTally, Tally } from '@townbell/contract/results';
import type { Sql } from '../../core/database.ts';
import { readContest } from '../contests/service.ts';
import { findUnits, listChildren, type UnitRow } from '../places/queries.ts';
import { chosenUnit } from '../places/service.ts';
import { listSubmissions } from '../reports/summary-queries.ts';
import { listShares, type Share } from './totals.ts';

function addUp(
  contest: Contest,
  unit: UnitRef,
  shares: Share[],
  unitsInContest: number,
): AreaTally {
  const sum = (count: (share: Share) => number): number =>
    shares.reduce((total, share) => total + count(share), 0);
  const verified = sum((share) => share.verified);
  const pending = sum((share) => share.pending);
  const votes: AreaTally['votes'] = {};
  for (const party of contest.parties) votes[party] = sum((share) => share.votes[party] ?? 0);
  return {
    unit,
    // A unit that has reported still counts if a new register moves it out of the contest's area.
    units: { total: Math.max(unitsInContest, verified + pending), verified, pending },
    registered: sum((share) => share.registered),
    accredited: sum((share) => share.accredited),
    rejected: sum((share) => share.rejected),
    votes,
  };
}

/** How many of a place's polling units lie in these areas. */
function unitsInAreas(place: UnitRow, areas: UnitRow[]): number {
  if (covers({ units: areas }, place)) return place.puCount;
  return areas
    .filter((area) => isWithin(area, place))
    .reduce((total, area) => total + area.puCount, 0);
}

function countQuarterStates({ parties }: Contest, states: AreaTally[]): Record<string, number> {
  const hasQuarter = (party: string, { votes }: AreaTally): boolean =>
    totalVotes(votes) > 0 && 4 * (votes[party] ?? 0) >= totalVotes(votes);
  return Object.fromEntries(
    parties.map((party) => [party, states.filter((state) => hasQuarter(party, state)).length]),
  );
}

export async function readTally(sql: Sql, contestId: string, unitId = NATION.id): Promise<Tally> {
  const [contest, unit] = await Promise.all([readContest(sql, contestId), chosenUnit(sql, unitId)]);
  const [areas, places, shares] = await Promise.all([
    covers(contest, unit) ? [unit] : findUnits(sql, contest.unitIds),
    listChildren(sql, unit.id),
    listShares(sql, contest.id, unit),
  ]);

  if (unit.level === 'pu') {
    const submissions = await listSubmissions(sql, contest.id, unit.id);
    return {
      ...addUp(contest, unit, shares, unitsInAreas(unit, areas)),
      children: [],
      quarterStates: null,
      submissions,
    };
  }

  const children = places
    .map((place) =>
      addUp(
        contest,
        place,
        shares.filter(({ childId }) => childId === place.id),
        unitsInAreas(place, areas),
      ),
    )
    .filter(({ units }) => units.total > 0);
  const total = children.reduce((sum, { units }) => sum + units.total, 0);
  const isWholeNation = unit.level === 'national' && covers(contest, NATION);
  return {
    ...addUp(contest, unit, shares, total),
    children,
    quarterStates: isWholeNation ? countQuarterStates(contest, children) : null,
    submissions: [],
  };
}
