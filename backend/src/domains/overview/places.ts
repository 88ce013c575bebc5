import { isWithin } from '@townbell/contract/units';
import type { UnitRow } from '../units/service.ts';
import type { VotingArea } from './queries.ts';

/* Sums over the tree of places. */

export const sumOf = <Row>(rows: Row[], figure: (row: Row) => number): number =>
  rows.reduce((total, row) => total + figure(row), 0);

export const inside = <Row extends { code: string }>(place: UnitRow, rows: Row[]): Row[] =>
  rows.filter((row) => isWithin(row, place));

/** Totals are kept from LGAs down, so the nation's come from inside its states. */
export const parentsOfTotals = (place: UnitRow, children: UnitRow[]): string[] =>
  place.level === 'national' ? children.map(({ id }) => id) : [place.id];

function unitsInBoth(place: UnitRow, area: VotingArea): number {
  if (isWithin(place, area)) return place.puCount;
  return isWithin(area, place) ? area.puCount : 0;
}

/** How many of a place's polling units vote, given the day's outermost areas. */
export const countVotingUnits = (place: UnitRow, areas: VotingArea[]): number =>
  sumOf(areas, (area) => unitsInBoth(place, area));

/** One sheet for each polling unit in each of its contests. */
export const countExpectedSheets = (place: UnitRow, areas: VotingArea[]): number =>
  sumOf(areas, (area) => area.contests * unitsInBoth(place, area));
