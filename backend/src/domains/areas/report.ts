import type { Readable } from 'node:stream';
import type { Area, AreaSummary } from '@townbell/contract/areas';
import { csvStream, type CsvColumns } from '../../core/csv-writing.ts';

/** From the state down to the area itself. */
const namesOf = ({ unit }: AreaSummary): string[] =>
  unit.level === 'national' ? [] : [...unit.trail.toReversed(), unit.name];

/** The file is passed on, so it counts coordinators and names nobody. */
const COLUMNS: CsvColumns<AreaSummary> = {
  State: (area) => namesOf(area)[0] ?? 'All',
  LGA: (area) => namesOf(area)[1] ?? 'All',
  Ward: (area) => namesOf(area)[2] ?? 'All',
  Members: (area) => area.members,
  Joined: (area) => area.joined,
  Active: (area) => area.active,
  Trained: (area) => area.trained,
  'Tasks done': (area) => area.tasksDone,
  'Check-ins': (area) => area.checkIns,
  'Groups now': (area) => area.groups,
  'Coordinators now': (area) => (area.unit.level === 'national' ? null : area.coordinators.length),
};

/** The area's own row, and then one for each of its children. */
export const areaReport = (area: Area): Readable =>
  csvStream({ Month: () => area.month, ...COLUMNS }, [area, ...area.children]);
