import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { appendFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Contest } from '@townbell/contract/contests';
import { csvStream, csvTime, type CsvColumns } from '../../core/csv-writing.ts';
import type { Sql } from '../../core/database.ts';
import { SetupError } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { listMedia } from '../media/queries.ts';
import { readStored } from '../media/service.ts';
import { listDecisions, type DecisionRow } from '../reports/queries.ts';
import { everyResultIn, resultColumns } from './export.ts';
import type { ResultRow } from './queries.ts';

const DECISION_COLUMNS: CsvColumns<DecisionRow> = {
  Submission: ({ reportId }) => Number(reportId),
  Decision: ({ status }) => status,
  Reason: ({ reason }) => reason,
  'Officer number': ({ reviewerId }) => (reviewerId ? Number(reviewerId) : null),
  'Decided (Lagos time)': ({ createdAt }) => csvTime(createdAt),
};

type WithSheet = ResultRow & { sheetFile: string | null };

const listSum = (folder: string, name: string, sha256: string): Promise<void> =>
  appendFile(path.join(folder, 'SHA256SUMS'), `${sha256}  ${name}\n`);

async function writeCsv(folder: string, name: string, csv: Readable): Promise<void> {
  await pipeline(csv, createWriteStream(path.join(folder, name)));
  const hash = createHash('sha256');
  await pipeline(createReadStream(path.join(folder, name)), hash);
  await listSum(folder, name, hash.digest('hex'));
}

/** The sum listed is the one taken when the sheet arrived, so a sheet altered since will not match. */
async function writeSheet(
  parts: Parts,
  sql: Sql,
  folder: string,
  { id, unit }: ResultRow,
): Promise<string | null> {
  const [sheet] = await listMedia(sql, 'result', id);
  if (!sheet) return null;
  const name = `sheets/${unit.code.replaceAll('/', '-')}_${id}.${sheet.contentType.replace('image/', '')}`;
  await writeFile(path.join(folder, name), await readStored(parts, sheet.id));
  await listSum(folder, name, sheet.sha256);
  return name;
}

/** Writes an area's submissions, their decisions and their sheets, as they stood at one moment. */
export async function writeEvidence(
  parts: Parts,
  contest: Contest,
  areaCode: string,
  folder: string,
): Promise<{ submissions: number; sheets: number }> {
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0)
    throw new SetupError(`${folder} is not empty. Choose a new folder.`);
  await mkdir(path.join(folder, 'sheets'));
  const written = { submissions: 0, sheets: 0 };

  async function* withSheets(sql: Sql): AsyncGenerator<WithSheet> {
    for await (const result of everyResultIn(sql, contest, areaCode)) {
      const sheetFile = await writeSheet(parts, sql, folder, result);
      written.submissions += 1;
      if (sheetFile) written.sheets += 1;
      yield { ...result, sheetFile };
    }
  }

  async function* decisions(sql: Sql): AsyncGenerator<DecisionRow> {
    for await (const { id } of everyResultIn(sql, contest, areaCode))
      yield* await listDecisions(sql, [id]);
  }

  await parts.db.transaction(async (tx) => {
    await tx.run('set transaction isolation level repeatable read, read only');
    const columns: CsvColumns<WithSheet> = {
      ...resultColumns(contest),
      Sheet: ({ sheetFile }) => sheetFile,
    };
    await writeCsv(folder, 'submissions.csv', csvStream(columns, withSheets(tx)));
    await writeCsv(folder, 'decisions.csv', csvStream(DECISION_COLUMNS, decisions(tx)));
  });
  return written;
}
