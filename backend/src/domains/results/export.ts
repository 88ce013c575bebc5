import type { Contest } from '@townbell/contract/contests';
import type { CsvColumns } from '../../core/csv-writing.ts';
import type { Sql } from '../../core/database.ts';
import { everyRow } from '../../core/paging.ts';
import { OUTCOME_COLUMNS, PLACE_COLUMNS } from '../reports/csv-columns.ts';
import { listResultsIn, type ResultRow } from './queries.ts';

export const resultColumns = ({ parties }: Contest): CsvColumns<ResultRow> => ({
  Submission: ({ id }) => Number(id),
  ...PLACE_COLUMNS,
  Registered: ({ registered }) => registered,
  Accredited: ({ accredited }) => accredited,
  Rejected: ({ rejected }) => rejected,
  ...Object.fromEntries(
    parties.map((party) => [`${party} votes`, ({ votes }: ResultRow) => votes[party] ?? 0]),
  ),
  Duplicate: ({ duplicate }) => duplicate,
  ...OUTCOME_COLUMNS,
});

/** Every submission in a contest and area, whatever its status, oldest first. */
export const everyResultIn = (
  sql: Sql,
  contest: Contest,
  areaCode: string,
): AsyncGenerator<ResultRow> =>
  everyRow((cursor, limit) => listResultsIn(sql, contest.id, areaCode, cursor, limit));
