import { posix } from 'node:path';
import type { Contest } from '@townbell/contract/contests';
import { holdsWholeSeat } from '@townbell/contract/declared';
import { lagosDay } from '@townbell/contract/time';
import { csvStream, csvTime, type CsvColumns } from '../../../core/csv-writing.ts';
import type { Sql } from '../../../core/database.ts';
import {
  AREA_COLUMNS,
  listDecisions,
  type DecisionRow,
  type EvidenceFolder,
} from '../../reports/service.ts';
import { listEntriesIn, type AreaEntry } from '../declared/queries.ts';
import { everySheetIn, sheetColumns, type SheetRow } from './export.ts';

const DECISION_COLUMNS: CsvColumns<DecisionRow> = {
  Submission: ({ reportId }) => Number(reportId),
  Decision: ({ status }) => status,
  Reason: ({ reason }) => reason,
  'Officer number': ({ reviewerId }) => (reviewerId ? Number(reviewerId) : null),
  'Decided (Lagos time)': ({ createdAt }) => csvTime(createdAt),
};

type WithPhoto = SheetRow & { photoFile: string | null };

/** An irregular sheet is an incident, and of those the evidence gives only the day. */
const timeCell = ({ kind }: SheetRow, time: string): string | null =>
  kind === 'result' ? csvTime(time) : lagosDay(time);

const submissionColumns = async (sql: Sql, contest: Contest): Promise<CsvColumns<WithPhoto>> => ({
  ...(await sheetColumns(sql, contest)),
  'Made (Lagos time)': (sheet) => timeCell(sheet, sheet.madeAt),
  'Received (Lagos time)': (sheet) => timeCell(sheet, sheet.createdAt),
  Sheet: ({ photoFile }) => photoFile,
});

/** A party whose declared figure is not known has an empty cell. */
function declaredColumns(contest: Contest, entries: AreaEntry[]): CsvColumns<AreaEntry> {
  const parties = new Set([
    ...contest.parties,
    ...entries.flatMap(({ votes }) => Object.keys(votes)),
  ]);
  return {
    'Declared for': ({ unit }) => (holdsWholeSeat(contest, unit) ? 'whole seat' : unit.level),
    ...AREA_COLUMNS,
    ...Object.fromEntries(
      [...parties].map((party) => [
        `${party} votes`,
        ({ votes }: AreaEntry) => votes[party] ?? null,
      ]),
    ),
    Source: ({ source }) => source,
    Version: ({ version }) => version,
    Status: ({ isCurrent }) => (isCurrent ? 'current' : 'corrected'),
    'Day recorded': ({ createdAt }) => lagosDay(createdAt),
  };
}

/**
 * Writes a contest's submissions in an area, with their sheets and decisions, and what was declared
 * there. Gives the number of submissions.
 */
export async function writeContestEvidence(
  sql: Sql,
  folder: EvidenceFolder,
  { contest, unitCode, under }: { contest: Contest; unitCode: string; under: string },
): Promise<number> {
  const named = (name: string): string => posix.join(under, name);
  let submissions = 0;

  async function* withPhotos(): AsyncGenerator<WithPhoto> {
    for await (const sheet of everySheetIn(sql, contest, unitCode)) {
      const { id, unit, sheetPhotoUrl: url } = sheet;
      const stem = named(`sheets/${unit.code.replaceAll('/', '-')}_${id}`);
      submissions += 1;
      yield { ...sheet, photoFile: url && (await folder.writePhoto(sql, stem, url)) };
    }
  }

  async function* decisions(): AsyncGenerator<DecisionRow> {
    for await (const { id } of everySheetIn(sql, contest, unitCode))
      yield* await listDecisions(sql, id);
  }

  const columns = await submissionColumns(sql, contest);
  const declared = await listEntriesIn(sql, contest.id, unitCode);
  await folder.addFolder(named('sheets'));
  await folder.writeCsv(named('submissions.csv'), csvStream(columns, withPhotos()));
  await folder.writeCsv(named('decisions.csv'), csvStream(DECISION_COLUMNS, decisions()));
  await folder.writeCsv(
    named('declared.csv'),
    csvStream(declaredColumns(contest, declared), declared),
  );
  return submissions;
}
