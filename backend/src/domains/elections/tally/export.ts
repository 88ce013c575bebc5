import type { Contest } from '@townbell/contract/contests';
import { describeFaults } from '@townbell/contract/figures';
import type { UnverifiedUnit } from '@townbell/contract/tally';
import type { CsvColumns } from '../../../core/csv-writing.ts';
import type { Sql } from '../../../core/database.ts';
import { inExportTurn } from '../../../core/export-turns.ts';
import { everyRow } from '../../../core/paging.ts';
import { SharedReads } from '../../../core/shared-reads.ts';
import { OUTCOME_COLUMNS, UNIT_COLUMNS } from '../../reports/service.ts';
import { listResultsIn, type ResultRow } from '../results/queries.ts';
import { listIrregularSheets, type IrregularSheet } from '../units/irregular-queries.ts';
import { listPartiesOffBallot } from './queries.ts';

/** A row of the export: a result, or an irregular sheet. */
export interface SheetRow
  extends IrregularSheet, Partial<Pick<ResultRow, 'duplicate' | 'correctsId' | 'supersededBy'>> {
  kind: 'result' | 'irregular';
}

const idCell = (id: string | null | undefined): number | null => (id ? Number(id) : null);

const searches = new SharedReads<string[]>();

/** It reads every sheet, so exports that begin together share one search. */
const readPartiesOffBallot = (sql: Sql, contest: Contest): Promise<string[]> =>
  searches.share(`${contest.id}:${contest.version}`, () =>
    inExportTurn(() => listPartiesOffBallot(sql, contest)),
  );

/** A party that nobody typed a figure for has an empty cell. */
export async function sheetColumns(sql: Sql, contest: Contest): Promise<CsvColumns<SheetRow>> {
  const parties = [...contest.parties, ...(await readPartiesOffBallot(sql, contest))];
  return {
    Submission: ({ id }) => idCell(id),
    ...UNIT_COLUMNS,
    Registered: ({ figures }) => figures.registered,
    Accredited: ({ figures }) => figures.accredited,
    Rejected: ({ figures }) => figures.rejected,
    ...Object.fromEntries(
      parties.map((party) => [
        `${party} votes`,
        ({ figures }: SheetRow) => figures.votes[party] ?? null,
      ]),
    ),
    Duplicate: ({ duplicate }) => duplicate ?? null,
    ...OUTCOME_COLUMNS,
    // Whoever adds up the rows marked "verified" must get the tally, which has no irregular sheet.
    Status: ({ kind, status }) => (kind === 'result' ? status : `irregular, ${status}`),
    'Does not add up': ({ figures }) => describeFaults(figures) || null,
    "Officer's correction of": ({ correctsId }) => idCell(correctsId),
    'Superseded by': ({ supersededBy }) => idCell(supersededBy),
  };
}

/** Every result in a contest and area, whatever its status, and then every irregular sheet. */
export async function* everySheetIn(
  sql: Sql,
  contest: Contest,
  unitCode: string,
): AsyncGenerator<SheetRow> {
  const results = everyRow((cursor, limit) =>
    listResultsIn(sql, contest.id, unitCode, cursor, limit),
  );
  for await (const result of results) yield { ...result, kind: 'result', figures: result };

  const irregular = everyRow((cursor, limit) =>
    listIrregularSheets(sql, contest.id, unitCode, cursor, limit),
  );
  for await (const sheet of irregular) yield { ...sheet, kind: 'irregular' };
}

export const UNVERIFIED_COLUMNS: CsvColumns<UnverifiedUnit> = {
  ...UNIT_COLUMNS,
  Status: ({ status }) => (status === 'pending' ? 'waiting' : status),
};
