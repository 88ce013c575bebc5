import type { Coverage, CoverageQuery, PlaceCoverage } from '@townbell/contract/overview';
import { CODE_LENGTH, NATION, outermost } from '@townbell/contract/units';
import { mustBeInScope, type Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { forbidden } from '../../core/errors.ts';
import { chosenUnit, listChildren, type UnitRow } from '../units/service.ts';
import { countVotingUnits, inside, parentsOfTotals, sumOf } from './places.ts';
import { listDayCounts, listVotingAreas, type VotingArea } from './queries.ts';

/** A polling unit may have one member, so to say that it is covered could name them. */
function mustCountWholeWards(unit: UnitRow, areas: VotingArea[]): void {
  if (unit.level === 'pu') throw forbidden('Only officers see whether one unit has an observer.');
  if (areas.some(({ code }) => code.length === CODE_LENGTH.pu))
    throw forbidden('Single units vote here on that day, so only officers see their observers.');
}

/** Officers may go down to polling units. Coordinators and admins stop at wards. */
export async function readCoverage(
  sql: Sql,
  actor: Actor,
  { pollDate, unitId = NATION.id }: CoverageQuery,
): Promise<Coverage> {
  const unit = await chosenUnit(sql, unitId);
  const areas = outermost(await listVotingAreas(sql, pollDate, unit.code));
  const isOfficer = actor.role === 'officer';
  if (!isOfficer) {
    mustBeInScope(actor, unit);
    mustCountWholeWards(unit, areas);
  }

  const children = await listChildren(sql, unit.id);
  const parentIds = unit.level === 'pu' ? unit.path.slice(-2, -1) : parentsOfTotals(unit, children);
  const totals = await listDayCounts(sql, pollDate, parentIds);

  function coverageOf(place: UnitRow): PlaceCoverage {
    const covered = sumOf(inside(place, totals), ({ counts }) => counts.covered);
    // A posting outlasts a change to the contests that it was made for.
    const total = Math.max(countVotingUnits(place, areas), covered);
    return { unit: place, units: { total, covered } };
  }
  const shown = children.filter(({ level }) => isOfficer || level !== 'pu');
  return {
    ...coverageOf(unit),
    children: shown.map(coverageOf).filter(({ units }) => units.total > 0),
  };
}
