import { isUtf8 } from 'node:buffer';
import { formatNumber } from '@townbell/contract/common';
import { CsvError, parse, type Info, type Options } from 'csv-parse/sync';
import { invalid, type Refusal } from './errors.ts';

/** The columns to read, each with the headings that it may go by, best first. */
export interface Columns<Name extends string> {
  headings: Record<Name, [string, ...string[]]>;
  required: Name[];
}

export interface TableRow<Name extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed. Empty where the cell or an optional column is missing. */
  cells: Record<Name, string>;
  /** The row has more cells than the header, as when a separator in a name was left unquoted. */
  overflows: boolean;
}

/** A row that is not blank, before any meaning is given to its columns. */
export interface Row {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed. */
  cells: string[];
}

interface Header<Name extends string> {
  delimiter: string;
  row: number;
  width: number;
  positions: [Name, number][];
}

/** The comma is last, since it is the likeliest to turn up inside a cell. */
const DELIMITERS = ['\t', ';', '|', ','];
/** Indexed by byte. A table, since it may be consulted ten million times for one file. */
const IS_BLANK = Array.from({ length: 256 }, (_, byte) =>
  [' ', '\r', '\n', ...DELIMITERS].includes(String.fromCharCode(byte)),
);
export const ROWS_SEARCHED_FOR_HEADER = 20;
const BYTES_SEARCHED_FOR_HEADER = 64 * 1024;
const AS_SPREADSHEETS_SAVE: Options = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const badFile = (message: string): Refusal => invalid({ file: message });

const strayQuote = (row: number): Refusal =>
  badFile(`Row ${row} has a quotation mark that is never closed.`);

/** `Full Code`, `FULL_CODE` and `full-code` are one heading. */
const simplify = (heading: string): string => heading.toLowerCase().replace(/[^a-z0-9]/g, '');

/** The file stays as bytes: as a string, a register would take several times the memory. */
function asUtf8(bytes: Uint8Array): Buffer {
  if (!isUtf8(bytes))
    throw badFile('This file is not UTF-8 text. In Excel, choose Save As, then "CSV UTF-8".');
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** A spreadsheet can save a million empty rows under the last real one. Parsing them would be slow. */
function withoutBlankEnd(text: Buffer): Buffer {
  let end = text.length;
  while (end > 0 && IS_BLANK[text[end - 1] ?? 0]) end -= 1;
  if (end === 0) throw badFile('This file is empty.');
  return text.subarray(0, end);
}

const firstRows = (text: Buffer, delimiter: string): string[][] =>
  parse(text.subarray(0, BYTES_SEARCHED_FOR_HEADER), {
    ...AS_SPREADSHEETS_SAVE,
    delimiter,
    to: ROWS_SEARCHED_FOR_HEADER,
    skip_records_with_error: true,
  });

/** The header is the early row, under whichever separator, that has the required columns. */
function findHeader<Name extends string>(text: Buffer, columns: Columns<Name>): Header<Name> {
  const names = Object.keys(columns.headings) as Name[];
  let fewestMissing = columns.required;
  for (const delimiter of DELIMITERS) {
    for (const [index, cells] of firstRows(text, delimiter).entries()) {
      const simplified = cells.map(simplify);
      const positionOf = (name: Name): number =>
        columns.headings[name]
          .map((heading) => simplified.indexOf(simplify(heading)))
          .find((position) => position >= 0) ?? -1;
      const missing = columns.required.filter((name) => positionOf(name) < 0);
      if (missing.length === 0) {
        const positions = names.map((name): [Name, number] => [name, positionOf(name)]);
        return { delimiter, row: index + 1, width: cells.length, positions };
      }
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  const headings = fewestMissing.map((name) => `"${columns.headings[name][0]}"`);
  throw badFile(`The file has no column headed ${headings.join(' or ')}.`);
}

function forEachRow(text: Buffer, delimiter: string, onRow: (row: Row) => void): void {
  const readRecord = (record: string[], { records, empty_lines }: Info): null => {
    const row = records + empty_lines;
    // A stray opening quote runs on to the next one, and would swallow the rows between.
    if (record.some((cell) => cell.includes('"') && /[\r\n]/.test(cell))) throw strayQuote(row);
    const cells = record.map((cell) => cell.trim());
    if (cells.some(Boolean)) onRow({ row, cells });
    return null;
  };
  try {
    parse(text, {
      ...AS_SPREADSHEETS_SAVE,
      delimiter,
      skip_empty_lines: true,
      on_record: readRecord,
    });
  } catch (error) {
    if (error instanceof CsvError)
      throw strayQuote(Number(error.records) + Number(error.empty_lines) + 1);
    throw error;
  }
}

/** Reads a CSV as people save one: any separator, heading case or column order, a title, blank rows. */
export function readTable<Name extends string>(
  bytes: Uint8Array,
  columns: Columns<Name>,
  onRow: (row: TableRow<Name>) => void,
): void {
  const text = withoutBlankEnd(asUtf8(bytes));
  const header = findHeader(text, columns);
  forEachRow(text, header.delimiter, ({ row, cells }) => {
    if (row <= header.row) return;
    const entries = header.positions.map(([name, position]) => [name, cells[position] ?? '']);
    onRow({
      row,
      cells: Object.fromEntries(entries) as Record<Name, string>,
      overflows: cells.findLastIndex(Boolean) >= header.width,
    });
  });
}

/** The separator that splits the most rows. */
function guessDelimiter(text: Buffer): string {
  const rowsSplit = DELIMITERS.map(
    (delimiter) => firstRows(text, delimiter).filter((cells) => cells.length > 1).length,
  );
  return DELIMITERS[rowsSplit.indexOf(Math.max(...rowsSplit))] ?? ',';
}

/** Reads a small CSV whose headings are not known beforehand, or which has none. */
export function readRows(bytes: Uint8Array, most: { megabytes: number; lines: number }): Row[] {
  const text = withoutBlankEnd(asUtf8(bytes));
  const isTooLong =
    text.length > most.megabytes * 1024 * 1024 ||
    text.toString('latin1').split(/\r\n?|\n/, most.lines + 1).length > most.lines;
  if (isTooLong)
    throw badFile(
      `A CSV can have ${formatNumber(most.lines)} lines, blank ones included, and ${most.megabytes} MB at most.`,
    );

  const rows: Row[] = [];
  forEachRow(text, guessDelimiter(text), (row) => rows.push(row));
  return rows;
}
