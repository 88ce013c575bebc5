import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { appendFile, mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Contest } from '@townbell/contract/contests';
import { csvStream, csvTime, type CsvColumns } from '../../../core/csv-writing.ts';
import type { Sql } from '../../../core/database.ts';
import { SetupError } from '../../../core/errors.ts';
import type { Services } from '../../../core/services.ts';
import { describeFile, readStored } from '../../media/service.ts';
import { listDecisions, type DecisionRow } from '../../reports/service.ts';
import { everySheetIn, sheetColumns, type SheetRow } from './export.ts';

const DECISION_COLUMNS: CsvColumns<DecisionRow> = {
  Submission: ({ reportId }) => Number(reportId),
  Decision: ({ status }) => status,
  Reason: ({ reason }) => reason,
  'Officer number': ({ reviewerId }) => (reviewerId ? Number(reviewerId) : null),
  'Decided (Lagos time)': ({ createdAt }) => csvTime(createdAt),
};

/** The sums take their real name last, so an export that stopped halfway cannot pass a check. */
const UNFINISHED_SUMS = 'SHA256SUMS.unfinished';

export interface EvidenceSummary {
  submissions: number;
  sheets: number;
  /** Each photo that could not be written, with why. SHA256SUMS still lists it. */
  damaged: string[];
}

type WithPhoto = SheetRow & { photoFile: string | null };

const listSum = (folder: string, name: string, sha256: string): Promise<void> =>
  appendFile(path.join(folder, UNFINISHED_SUMS), `${sha256}  ${name}\n`);

async function writeCsv(folder: string, name: string, csv: Readable): Promise<void> {
  await pipeline(csv, createWriteStream(path.join(folder, name)));
  const hash = createHash('sha256');
  await pipeline(createReadStream(path.join(folder, name)), hash);
  await listSum(folder, name, hash.digest('hex'));
}

/** Writes an area's submissions, their decisions and their sheets, as they stood at one moment. */
export async function writeEvidence(
  services: Services,
  contest: Contest,
  unitCode: string,
  folder: string,
): Promise<EvidenceSummary> {
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0)
    throw new SetupError(`${folder} is not empty. Choose a new folder.`);
  await mkdir(path.join(folder, 'sheets'));
  const summary: EvidenceSummary = { submissions: 0, sheets: 0, damaged: [] };

  /** The sum listed is the one taken when the photo arrived, so one altered since will not match. */
  async function writePhoto(sql: Sql, { id, unit }: SheetRow, url: string): Promise<string> {
    const photo = await describeFile(sql, url);
    const extension = photo.contentType.replace('image/', '');
    const name = `sheets/${unit.code.replaceAll('/', '-')}_${id}.${extension}`;
    await listSum(folder, name, photo.sha256);

    const bytes = await readStored(services, photo.id).catch((error: unknown) => {
      summary.damaged.push(`${name}, stored as ${photo.id} (${String(error)})`);
    });
    if (bytes) {
      await writeFile(path.join(folder, name), bytes);
      summary.sheets += 1;
    }
    return name;
  }

  async function* withPhotos(sql: Sql): AsyncGenerator<WithPhoto> {
    for await (const sheet of everySheetIn(sql, contest, unitCode)) {
      const url = sheet.sheetPhotoUrl;
      summary.submissions += 1;
      yield { ...sheet, photoFile: url && (await writePhoto(sql, sheet, url)) };
    }
  }

  async function* decisions(sql: Sql): AsyncGenerator<DecisionRow> {
    for await (const { id } of everySheetIn(sql, contest, unitCode))
      yield* await listDecisions(sql, id);
  }

  await services.db.transaction(async (tx) => {
    await tx.run('set transaction isolation level repeatable read, read only');
    const columns: CsvColumns<WithPhoto> = {
      ...(await sheetColumns(tx, contest)),
      Sheet: ({ photoFile }) => photoFile,
    };
    await writeCsv(folder, 'submissions.csv', csvStream(columns, withPhotos(tx)));
    await writeCsv(folder, 'decisions.csv', csvStream(DECISION_COLUMNS, decisions(tx)));
  });
  await rename(path.join(folder, UNFINISHED_SUMS), path.join(folder, 'SHA256SUMS'));
  return summary;
}
