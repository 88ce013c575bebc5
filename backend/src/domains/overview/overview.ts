import {
  COUNT_NAMES,
  type DayCounts,
  type DayOverview,
  type PlaceOverview,
} from '@townbell/contract/overview';
import { IncidentType } from '@townbell/contract/reports';
import { NATION, outermost } from '@townbell/contract/units';
import { invalid } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { countSeriousWaiting } from '../incidents/service.ts';
import { chosenUnit, listChildren, type UnitRow } from '../units/service.ts';
import { countExpectedSheets, countVotingUnits, inside, parentsOfTotals, sumOf } from './places.ts';
import * as queries from './queries.ts';

const addCounts = (rows: queries.PlaceCounts[]): DayCounts =>
  Object.fromEntries(
    COUNT_NAMES.map((name) => [name, sumOf(rows, ({ counts }) => counts[name])]),
  ) as DayCounts;

function addIncidents(rows: queries.IncidentCount[]): DayOverview['incidents'] {
  const total = (some: queries.IncidentCount[]): number => sumOf(some, ({ count }) => count);
  const hours = [...new Set(rows.map(({ hour }) => hour))].sort((a, b) => a - b);
  return {
    byType: IncidentType.options.map((type) => {
      const own = rows.filter((row) => row.type === type);
      return { type, count: total(own), verified: sumOf(own, ({ verified }) => verified) };
    }),
    byHour: hours.map((hour) => ({ hour, count: total(rows.filter((row) => row.hour === hour)) })),
  };
}

/** A polling day in the nation, a state, an LGA or a ward, and in each place directly inside it. */
export async function readOverview(
  { db, now }: Services,
  pollDate: string,
  unitId = NATION.id,
): Promise<DayOverview> {
  const [unit, children] = await Promise.all([chosenUnit(db, unitId), listChildren(db, unitId)]);
  if (unit.level === 'pu') throw invalid({ unitId: 'Choose a ward or a wider area.' });

  const parentIds = parentsOfTotals(unit, children);
  const [incidents, incidentsByPlace, serious, areas, counts, sheets] = await Promise.all([
    queries.countIncidentsByTypeAndHour(db, pollDate, unit.code),
    queries.countIncidentsByPlace(db, pollDate, unit.code, children[0]?.code.length ?? 0),
    countSeriousWaiting(db, unit.code, now()),
    queries.listVotingAreas(db, pollDate, unit.code),
    queries.listDayCounts(db, pollDate, parentIds),
    unit.level === 'ward'
      ? queries.listUnitSheets(db, pollDate, unit.id)
      : queries.listAreaSheets(db, pollDate, parentIds),
  ]);
  const outerAreas = outermost(areas);

  function overviewOf(child: UnitRow): PlaceOverview {
    const { covered, arrived, reporting, openBy0930 } = addCounts(inside(child, counts));
    return {
      id: child.id,
      code: child.code,
      name: child.name,
      votingUnits: countVotingUnits(child, outerAreas),
      covered,
      arrived,
      reporting,
      openBy0930,
      sheetsExpected: countExpectedSheets(child, areas),
      sheetsVerified: sumOf(inside(child, sheets), ({ verified }) => verified),
      incidents: sumOf(inside(child, incidentsByPlace), ({ count }) => count),
    };
  }

  return {
    unit,
    serious,
    votingUnits: countVotingUnits(unit, outerAreas),
    counts: addCounts(counts),
    sheets: {
      expected: countExpectedSheets(unit, areas),
      verified: sumOf(sheets, ({ verified }) => verified),
      pending: sumOf(sheets, ({ pending }) => pending),
      irregular: sumOf(sheets, ({ irregular }) => irregular),
    },
    incidents: addIncidents(incidents),
    children: children.map(overviewOf),
  };
}
