import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';
import type { Row } from './csv-reading.ts';
import { invalid, Refusal } from './errors.ts';

const MAX_BYTES = 1024 * 1024;
const MAX_UNPACKED_BYTES = 10 * 1024 * 1024;

/** The address of a row or cell that is past row 19,999 or column CZ. */
const FAR_ADDRESS = /(?<!xmlns:)\br\s*=\s*["'](?![A-C]?[A-Z]?1?\d{1,4}["'])/;

const tooLarge = (): Refusal =>
  invalid({
    file: 'This workbook is too large. Copy the rows and columns you need into a new one.',
  });

/**
 * A workbook is a zip, which can unpack to a thousand times its size. The library also fills in
 * every empty cell up to the farthest, so one stray cell could use all of the server's memory.
 */
function mustBeSmall(bytes: Uint8Array): void {
  if (bytes.length > MAX_BYTES) throw tooLarge();
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({ size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw tooLarge();
      return true;
    },
  });
  const sheets = Object.values(entries)
    .map((entry) => strFromU8(entry))
    .filter((xml) => xml.includes('sheetData'));
  if (sheets.some((xml) => FAR_ADDRESS.test(xml))) throw tooLarge();
}

/** Reads the first sheet of an .xlsx file. */
export async function readWorkbookRows(bytes: Uint8Array): Promise<Row[]> {
  try {
    mustBeSmall(bytes);
    const sheet = await readSheet(bytes);
    return sheet
      .map((values, index) => ({
        row: index + 1,
        cells: values.map((value) => String(value ?? '')),
      }))
      .filter(({ cells }) => cells.some(Boolean));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid({ file: 'This workbook is damaged. Save it again as .xlsx or CSV.' });
  }
}
