import type { ReportSummary } from '@townbell/contract/reports';
import type { UnitRef } from '@townbell/contract/units';
import { csvTime, type CsvColumns } from '../../core/csv-writing.ts';

/** The name of the state (0), LGA (1), ward (2) or polling unit (3) that a report is in. */
const nameAt =
  (depth: number) =>
  ({ unit }: { unit: UnitRef }): string | null =>
    [unit.name, ...unit.trail].toReversed()[depth] ?? null;

export const AREA_COLUMNS: CsvColumns<{ unit: UnitRef }> = {
  State: nameAt(0),
  LGA: nameAt(1),
  Ward: nameAt(2),
};

export const UNIT_COLUMNS: CsvColumns<{ unit: UnitRef }> = {
  ...AREA_COLUMNS,
  'Polling unit': nameAt(3),
  // A spreadsheet would take a ward's code, such as 24/11/01, for a date.
  'Polling unit code': ({ unit }) => (unit.level === 'pu' ? unit.code : null),
};

export const OUTCOME_COLUMNS: CsvColumns<
  Pick<ReportSummary, 'status' | 'reason' | 'madeAt' | 'createdAt' | 'timeDoubtful'>
> = {
  Status: ({ status }) => status,
  Reason: ({ reason }) => reason,
  'Made (Lagos time)': ({ madeAt }) => csvTime(madeAt),
  'Received (Lagos time)': ({ createdAt }) => csvTime(createdAt),
  'Time made is doubtful': ({ timeDoubtful }) => (timeDoubtful ? 'yes' : null),
};
